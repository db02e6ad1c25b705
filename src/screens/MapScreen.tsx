import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '../features/map/MapCanvas';
import { PlacePanel } from '../features/map/PlacePanel';
import { useDistanceOrigin } from '../features/map/useDistanceOrigin';
import { useMapCamera } from '../features/map/useMapCamera';
import { useMapSelection } from '../features/map/useMapSelection';
import { useStreetMapStatus } from '../features/map/useStreetMapStatus';
import { COASTLINE_SCALES, STREET_MAP_SCALES } from '../lib/map/camera';
import type { TabParams } from '../navigation/routes';

/** The panel sits under the map and not over it, so that it never covers the provider's logo and copyright. */
export function MapScreen({ route }: BottomTabScreenProps<TabParams, 'Map'>): ReactElement {
  const status = useStreetMapStatus();
  const scales = status.isUnavailable ? COASTLINE_SCALES : STREET_MAP_SCALES;
  const mapCamera = useMapCamera(scales, status.phase === 'ready');
  const selection = useMapSelection(route.params, mapCamera, scales);
  const origin = useDistanceOrigin();
  return (
    <View style={styles.screen}>
      <MapCanvas status={status} mapCamera={mapCamera} selection={selection} origin={origin} />
      <PlacePanel status={status} selection={selection} origin={origin} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
