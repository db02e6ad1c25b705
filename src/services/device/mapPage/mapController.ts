import type { LngLat, YMap, YMapCenterZoomLocation } from '@yandex/ymaps3-types';

import { REGION_BOUNDS } from '../../../lib/geo/coordinates';
import { unprojectPoint } from '../../../lib/geo/projection';
import { type Camera, STREET_MAP_SCALES, toZoomLevel } from '../../../lib/map/camera';
import type { MapTheme } from '../../mapView';
import { postToApp } from './bridge';
import { createMarkerLayer } from './markerLayer';
import type { AppMessage } from './messages';
import { createTileListener } from './tileListener';

const MOVE_MILLISECONDS = 300;
const REGION_CENTER: LngLat = [
  (REGION_BOUNDS.west + REGION_BOUNDS.east) / 2,
  (REGION_BOUNDS.south + REGION_BOUNDS.north) / 2,
];

/** Creates the map in `container` and returns the handler of the app's messages. */
export function createMapController(container: HTMLElement): (message: AppMessage) => void {
  const map = createMap(container);
  const markerLayer = createMarkerLayer(map);
  let hasCamera = false;

  function handleViewChange(): void {
    postBounds(map);
    markerLayer.redraw();
  }

  function moveCamera(camera: Camera): void {
    const isAnimated = hasCamera && !matchMedia('(prefers-reduced-motion: reduce)').matches;
    hasCamera = true;
    map.setLocation({ ...toLocation(camera), duration: isAnimated ? MOVE_MILLISECONDS : 0 });
    handleViewChange();
  }

  map.addChild(new ymaps3.YMapListener({ onUpdate: handleViewChange, onResize: handleViewChange }));
  map.addChild(
    new ymaps3.YMapListener({
      onClick(object) {
        if (object?.type !== 'marker') postToApp({ type: 'backgroundTap' });
      },
    }),
  );
  map.addChild(createTileListener(() => postToApp({ type: 'error' })));

  return (message) => {
    switch (message.type) {
      case 'pins':
        return markerLayer.setPins(message.pins);
      case 'selection':
        return markerLayer.setSelectedPlaceId(message.placeId);
      case 'theme':
        return applyTheme(map, message.theme);
      case 'camera':
        return moveCamera(message.camera);
    }
  };
}

function createMap(container: HTMLElement): YMap {
  const minZoom = toZoomLevel(STREET_MAP_SCALES.max);
  const map = new ymaps3.YMap(container, {
    location: { center: REGION_CENTER, zoom: minZoom },
    // Raster tiles need no WebGL context, which a WebView can lose in the background.
    mode: 'raster',
    zoomRange: { min: minZoom, max: toZoomLevel(STREET_MAP_SCALES.min) },
    zoomRounding: 'smooth',
    // No rotation or tilt: the app derives the position of its own dot from north-up bounds.
    behaviors: ['drag', 'pinchZoom', 'dblClick', 'oneFingerZoom', 'scrollZoom'],
  });
  map.addChild(new ymaps3.YMapDefaultSchemeLayer({}));
  // Markers are invisible without this layer.
  map.addChild(new ymaps3.YMapDefaultFeaturesLayer({}));
  return map;
}

function toLocation({ center, metersPerPoint }: Camera): YMapCenterZoomLocation {
  const { lat, lon } = unprojectPoint(center);
  return { center: [lon, lat], zoom: toZoomLevel(metersPerPoint) };
}

function postBounds(map: YMap): void {
  // Yandex's types document both orders of the two latitudes.
  const [[west, firstLat], [east, secondLat]] = map.bounds;
  const bounds = { west, east, south: Math.min(firstLat, secondLat), north: Math.max(firstLat, secondLat) };
  postToApp({ type: 'bounds', bounds });
}

function applyTheme(map: YMap, { scheme, hues, surfaceColor, textColor }: MapTheme): void {
  map.update({ theme: scheme });
  for (const [name, color] of Object.entries({ ...hues, surface: surfaceColor, text: textColor })) {
    document.body.style.setProperty(`--${name}`, color);
  }
}
