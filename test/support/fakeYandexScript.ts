/**
 * Runs in the page in place of Yandex's script. It follows `@yandex/ymaps3-types` for the members that the map page
 * uses, and draws markers on a plain Mercator plane. `loadedTileCount` is what its tile layer reports.
 */
export function installFakeYandexMaps(loadedTileCount: number) {
  const TILE_SIZE = 256;
  const toWorldPoint = ([lon, lat]) => [lon / 360, -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)];
  const toLngLat = (x, y) => [x * 360, (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI];

  const createEntityType = (kind) =>
    function (props, element) {
      Object.assign(this, { kind, props, element });
    };

  function YMap(container, props) {
    const children = new Set();
    const notifyListeners = (eventName, event) => {
      for (const child of children) if (child.kind === 'listener') child.props[eventName]?.(event);
    };
    const hasChild = (kind) => [...children].some((child) => child.kind === kind);

    const positionMarker = ({ props: markerProps, wrapper }) => {
      const [x, y] = toWorldPoint(markerProps.coordinates);
      const [centerX, centerY] = toWorldPoint(this.center);
      const worldSize = TILE_SIZE * 2 ** this.zoom;
      wrapper.style.left = `${container.clientWidth / 2 + (x - centerX) * worldSize}px`;
      wrapper.style.top = `${container.clientHeight / 2 + (y - centerY) * worldSize}px`;
    };

    this.setLocation = ({ center = this.center, zoom = this.zoom }) => {
      const [x, y] = toWorldPoint(center);
      const halfWidth = container.clientWidth / 2 / (TILE_SIZE * 2 ** zoom);
      const halfHeight = container.clientHeight / 2 / (TILE_SIZE * 2 ** zoom);
      const bounds = [toLngLat(x - halfWidth, y - halfHeight), toLngLat(x + halfWidth, y + halfHeight)];
      Object.assign(this, { center, zoom, bounds });
      for (const child of children) if (child.kind === 'marker') positionMarker(child);
      notifyListeners('onUpdate', { type: 'update', location: { center, zoom, bounds } });
    };

    this.update = ({ theme }) => Object.assign(this, { theme });

    this.addChild = (child) => {
      children.add(child);
      const tileState = { tilesTotal: 6, tilesLoaded: loadedTileCount, tilesReady: loadedTileCount };
      child.props.onStateChanged?.({ getLayerState: (id) => (id === 'scheme:ground' ? tileState : undefined) });
      if (child.kind !== 'marker') return;
      child.wrapper = document.createElement('div');
      child.wrapper.style.cssText = `position: absolute; z-index: ${child.props.zIndex}`;
      child.wrapper.hidden = !hasChild('featuresLayer');
      child.wrapper.append(child.element);
      child.wrapper.addEventListener('pointerup', child.props.onClick);
      container.append(child.wrapper);
      positionMarker(child);
    };

    this.removeChild = (child) => {
      children.delete(child);
      child.wrapper.remove();
    };

    container.style.position = 'relative';
    container.addEventListener('pointerup', (event) =>
      notifyListeners('onClick', event.target === container ? undefined : { type: 'marker' }),
    );
    this.setLocation(props.location);
    window.fakeMap = this;
  }

  window.ymaps3 = {
    ready: Promise.resolve(),
    YMap,
    YMapMarker: createEntityType('marker'),
    YMapListener: createEntityType('listener'),
    YMapDefaultFeaturesLayer: createEntityType('featuresLayer'),
    YMapDefaultSchemeLayer: Object.assign(createEntityType('schemeLayer'), { defaultProps: { source: 'scheme' } }),
  };
}
