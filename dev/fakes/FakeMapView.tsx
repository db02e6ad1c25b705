import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CoastlineMap } from '../../src/features/map/CoastlineMap';
import { STREET_MAP_SCALES } from '../../src/lib/map/camera';
import type { MapViewProps } from '../../src/services/mapView';
import type { Services } from '../../src/services/types';
import type { Conditions, ConditionsStore } from './conditions';

/** Returns a street map without streets: the bundled coastline, with the pins as labelled buttons. */
export function createFakeMapView(conditions: ConditionsStore): Services['MapView'] {
  return function FakeMapView({ onReady, onFailure, ...pinMapProps }: MapViewProps): ReactElement {
    const outcome = useStore(conditions, getLoadOutcome);

    useEffect(() => {
      if (outcome === 'ready') onReady();
      if (outcome === 'failed') onFailure();
    }, [outcome, onReady, onFailure]);

    if (conditions.getState().isMapCrashing) throw new Error('Simulated render error');
    return (
      <View testID="street-map" style={styles.fill}>
        <CoastlineMap {...pinMapProps} scales={STREET_MAP_SCALES} />
      </View>
    );
  };
}

/** A refusal after the map is ready stands for a crash. */
function getLoadOutcome({ isOffline, hostResponse }: Conditions): 'ready' | 'failed' | 'pending' {
  if (isOffline || hostResponse === 'refused') return 'failed';
  return hostResponse === 'slow' ? 'pending' : 'ready';
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
