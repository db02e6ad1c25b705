import type { YMapListener } from '@yandex/ymaps3-types';

const TILE_TIMEOUT_MILLISECONDS = 10_000;

/**
 * Calls `onTilesMissing` when the map has requested tiles and none arrived in time, as with an exhausted quota.
 * Yandex's types do not name the layer, so a layer that reports no state does not count as a failure.
 */
export function createTileListener(onTilesMissing: () => void): YMapListener {
  const layerId = `${ymaps3.YMapDefaultSchemeLayer.defaultProps.source}:ground`;
  let hasRequestedTiles = false;
  let hasLoadedTiles = false;

  setTimeout(() => {
    if (hasRequestedTiles && !hasLoadedTiles) onTilesMissing();
  }, TILE_TIMEOUT_MILLISECONDS);

  return new ymaps3.YMapListener({
    onStateChanged(state) {
      const layerState = state.getLayerState(layerId, 'tile');
      hasRequestedTiles ||= Boolean(layerState?.tilesTotal);
      hasLoadedTiles ||= Boolean(layerState?.tilesLoaded || layerState?.tilesReady);
    },
  });
}
