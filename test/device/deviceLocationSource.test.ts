import * as Location from 'expo-location';

import { deviceLocationSource } from '../../src/services/device/deviceLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const FIX = { coords: { latitude: 37.03, longitude: 27.43, altitude: 12 } };

beforeEach(() => {
  for (const member of Object.values(nativeLocation)) if (jest.isMockFunction(member)) member.mockReset();
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await deviceLocationSource.requestPermission()).toBe(expectedPermission);
});

test('reading the permission shows no dialog', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocationSource.getPermission()).toBe('denied');
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('location services that are switched off are reported', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await deviceLocationSource.isSwitchedOn()).toBe(false);
});

test('a recent position is used without a new fix', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await deviceLocationSource.getPosition()).toEqual({ lat: 37.03, lon: 27.43 });
  expect(nativeLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 30_000 });
  expect(nativeLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("without a recent position it requests a balanced fix, without Android's settings dialog", async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
  expect(await deviceLocationSource.getPosition()).toEqual({ lat: 37.03, lon: 27.43 });
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});

test('a failed fix rejects', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
  await expect(deviceLocationSource.getPosition()).rejects.toThrow('No provider');
});
