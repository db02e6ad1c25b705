import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationPermission, LocationSource } from '../locationSource';

const MAX_POSITION_AGE_MILLISECONDS = 30_000;

export const deviceLocationSource: LocationSource = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MILLISECONDS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};

function toPermission({ granted, android, ios }: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}
