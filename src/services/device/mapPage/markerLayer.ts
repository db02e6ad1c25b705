import type { YMap, YMapMarker } from '@yandex/ymaps3-types';

import { toMetersPerPoint } from '../../../lib/map/camera';
import { anchorSelectedPin, clusterPins, getClusterScale, type Marker, type Pin } from '../../../lib/map/markers';
import { postToApp } from './bridge';
import { createMarkerElement } from './markerElement';

export type MarkerLayer = {
  setPins: (pins: readonly Pin[]) => void;
  setSelectedPlaceId: (placeId: string | undefined) => void;
  /** Clusters again if the zoom level has reached another step. */
  redraw: () => void;
};

export function createMarkerLayer(map: YMap): MarkerLayer {
  let pins: readonly Pin[] = [];
  let selectedPlaceId: string | undefined;
  let drawnScale: number | undefined;
  let entitiesByKey = new Map<string, YMapMarker>();

  function getScale(): number {
    return getClusterScale(toMetersPerPoint(map.zoom));
  }

  /** An unchanged marker keeps its element, so it does not flicker or lose a screen reader's focus. */
  function drawMarkers(): void {
    const previousEntities = entitiesByKey;
    entitiesByKey = new Map();
    drawnScale = getScale();
    for (const marker of anchorSelectedPin(clusterPins(pins, drawnScale), selectedPlaceId)) {
      const isSelected = marker.anchor.id === selectedPlaceId;
      const key = JSON.stringify([marker, isSelected]);
      entitiesByKey.set(key, previousEntities.get(key) ?? addMarker(map, marker, isSelected));
      previousEntities.delete(key);
    }
    for (const entity of previousEntities.values()) map.removeChild(entity);
  }

  return {
    setPins(newPins) {
      pins = newPins;
      drawMarkers();
    },
    setSelectedPlaceId(placeId) {
      selectedPlaceId = placeId;
      drawMarkers();
    },
    redraw() {
      if (getScale() !== drawnScale) drawMarkers();
    },
  };
}

function addMarker(map: YMap, marker: Marker, isSelected: boolean): YMapMarker {
  const postTap = (): void => postToApp({ type: 'pinTap', placeIds: marker.pins.map((pin) => pin.id) });
  const element = createMarkerElement(marker, isSelected);
  // Yandex's `onClick` covers pointers. A click from a keyboard or a screen reader has a `detail` of 0.
  element.addEventListener('click', (event) => {
    if (event.detail === 0) postTap();
  });
  const entity = new ymaps3.YMapMarker(
    {
      coordinates: [marker.anchor.lon, marker.anchor.lat],
      zIndex: isSelected ? 1 : 0,
      hideOutsideViewport: true,
      onClick: postTap,
    },
    element,
  );
  map.addChild(entity);
  return entity;
}
