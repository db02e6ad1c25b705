import { REGION_BOUNDS } from '../../../src/lib/geo/coordinates';
import { projectCoordinates, toViewportPoint, unprojectPoint } from '../../../src/lib/geo/projection';
import { getBoundsCamera, getViewportBounds, isWithinBounds, toBoundsPoint } from '../../../src/lib/map/bounds';
import {
  type Camera,
  clampCamera,
  COASTLINE_SCALES,
  fitCamera,
  getCameraViewport,
  panCamera,
  toZoomLevel,
  zoomCamera,
} from '../../../src/lib/map/camera';

const SIZE = { width: 400, height: 600 };
const CASTLE = { lat: 37.0317, lon: 27.4286 };
const YALIKAVAK = { lat: 37.1056, lon: 27.2931 };
const CAMERA = { center: projectCoordinates(CASTLE), metersPerPoint: 100 };

const getPoint = (position: typeof CASTLE, camera: Camera) =>
  toViewportPoint(position, getCameraViewport(camera, SIZE));
const closeToPoint = ({ x, y }: { x: number; y: number }, digitCount = 5) => ({
  x: expect.closeTo(x, digitCount),
  y: expect.closeTo(y, digitCount),
});

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates(CASTLE))).toEqual({
    lat: expect.closeTo(CASTLE.lat, 9),
    lon: expect.closeTo(CASTLE.lon, 9),
  });
});

test('fitCamera puts the outermost positions at the padding', () => {
  const camera = fitCamera([CASTLE, YALIKAVAK], SIZE, 30, 1);
  expect([getPoint(YALIKAVAK, camera).x, getPoint(CASTLE, camera).x]).toEqual([
    expect.closeTo(30),
    expect.closeTo(370),
  ]);
});

test('fitCamera centres a single position at the minimum scale', () => {
  expect(fitCamera([CASTLE], SIZE, 30, 6)).toEqual({ center: closeToPoint(CAMERA.center), metersPerPoint: 6 });
});

test('panCamera moves the content with the finger', () => {
  expect(getPoint(CASTLE, panCamera(CAMERA, { x: 25, y: -40 }))).toEqual(closeToPoint({ x: 225, y: 260 }));
});

test.each([2, 1000])('zoomCamera by %d keeps the content under the focal point', (factor) => {
  const point = getPoint(YALIKAVAK, CAMERA);
  const camera = zoomCamera(CAMERA, factor, COASTLINE_SCALES, { x: point.x - 200, y: point.y - 300 });
  expect(getPoint(YALIKAVAK, camera)).toEqual(closeToPoint(point));
});

test('zoomCamera stops at the closest scale', () => {
  expect(zoomCamera(CAMERA, 1000, COASTLINE_SCALES, { x: 0, y: 0 }).metersPerPoint).toBe(COASTLINE_SCALES.min);
});

test('clampCamera keeps the centre in the region', () => {
  const { center } = clampCamera(panCamera(CAMERA, { x: 9000, y: 9000 }), COASTLINE_SCALES);
  expect(unprojectPoint(center)).toEqual({ lat: REGION_BOUNDS.north, lon: REGION_BOUNDS.west });
});

test('15.3 m per point is zoom level 13 at this latitude', () => {
  expect(toZoomLevel(15.3)).toBeCloseTo(13, 1);
});

describe('bounds', () => {
  const bounds = getViewportBounds(getCameraViewport(CAMERA, SIZE));

  test('give back the camera that shows them', () => {
    expect(getBoundsCamera(bounds, SIZE.width)).toEqual({
      center: closeToPoint(CAMERA.center),
      metersPerPoint: expect.closeTo(100),
    });
  });

  test('place a position within a point of where the coastline draws it', () => {
    const actual = toBoundsPoint(YALIKAVAK, bounds, SIZE);
    const expected = getPoint(YALIKAVAK, CAMERA);
    expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(1);
  });

  test('contain only the positions in view', () => {
    expect([isWithinBounds(YALIKAVAK, bounds), isWithinBounds({ lat: 41, lon: 29 }, bounds)]).toEqual([true, false]);
  });
});
