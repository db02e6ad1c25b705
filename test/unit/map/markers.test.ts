import { projectCoordinates } from '../../../src/lib/geo/projection';
import { COASTLINE_SCALES, STREET_MAP_SCALES } from '../../../src/lib/map/camera';
import { canSplitCluster } from '../../../src/lib/map/clusterZoom';
import {
  anchorSelectedPin,
  clusterPins,
  getCategoryShares,
  getClusterScale,
  getMarkerLabel,
  MARKER_SPACING,
} from '../../../src/lib/map/markers';
import { createFixturePin, createScatteredPins } from '../../support/fixturePins';

const hotel = createFixturePin('hotel', { category: 'hotel' });
const coincidentSpa = createFixturePin('spa', { category: 'wellness' });
const beach200MetersNorth = createFixturePin('beach', { lat: 37.0318 });

describe.each([12, 30, 100, 240])('1,500 pins at %d m per point', (metersPerPoint) => {
  const pins = createScatteredPins(1500);
  const markers = clusterPins(pins, metersPerPoint);

  test('every pin is in exactly one marker', () => {
    const markerPinIds = markers.flatMap((marker) => marker.pins.map((pin) => pin.id));
    expect(markerPinIds.sort()).toEqual(pins.map((pin) => pin.id).sort());
  });

  test('no two markers are closer than the spacing', () => {
    const points = markers.map((marker) => projectCoordinates(marker.anchor));
    const nearestDistances = points.map((point, index) =>
      Math.min(...points.slice(index + 1).map((other) => Math.hypot(other.x - point.x, other.y - point.y))),
    );
    expect(Math.min(...nearestDistances) / metersPerPoint).toBeGreaterThanOrEqual(MARKER_SPACING);
  });
});

test('no pins give no markers', () => {
  expect(clusterPins([], 100)).toEqual([]);
});

test('a cluster is anchored at its central pin', () => {
  const pins = [37.03, 37.031, 37.032].map((lat) => createFixturePin(String(lat), { lat }));
  expect(clusterPins(pins, 100).map((marker) => marker.anchor.id)).toEqual(['37.031']);
});

test('the selected pin becomes the anchor of its cluster', () => {
  const markers = anchorSelectedPin(clusterPins([hotel, coincidentSpa], 1), 'spa');
  expect(markers.map(getMarkerLabel)).toEqual(['spa +1']);
});

test('the cluster scale is the same for close scales and never finer than them', () => {
  expect([getClusterScale(60), getClusterScale(63)]).toEqual([64, 64]);
});

test('category shares are proportional to the pin counts', () => {
  expect(getCategoryShares([hotel, beach200MetersNorth, hotel, hotel])).toEqual([
    { category: 'beach', start: 0, end: 0.25 },
    { category: 'hotel', start: 0.25, end: 1 },
  ]);
});

describe('canSplitCluster', () => {
  test('is false for coincident pins', () => {
    expect(canSplitCluster([hotel, coincidentSpa], 100, STREET_MAP_SCALES)).toBe(false);
  });

  test('is true for pins 200 m apart on the street map', () => {
    expect(canSplitCluster([hotel, beach200MetersNorth], 100, STREET_MAP_SCALES)).toBe(true);
  });

  test('is false for pins 200 m apart on the coastline', () => {
    expect(canSplitCluster([hotel, beach200MetersNorth], 100, COASTLINE_SCALES)).toBe(false);
  });

  test('is false at the closest scale', () => {
    expect(canSplitCluster(createScatteredPins(10), COASTLINE_SCALES.min, COASTLINE_SCALES)).toBe(false);
  });
});
