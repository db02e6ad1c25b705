import { getDistanceMeters } from '../../../src/lib/geo/coordinates';
import { fitViewport, projectCoordinates, toViewportPoint } from '../../../src/lib/geo/projection';

const bodrum = { lat: 37.0383, lon: 27.4292 };
const yalikavak = { lat: 37.105, lon: 27.29 };
const size = { width: 300, height: 300 };

test('getDistanceMeters gives 111.2 km for a degree of latitude', () => {
  expect(getDistanceMeters({ lat: 36, lon: 27 }, { lat: 37, lon: 27 })).toBeCloseTo(111_195, -1);
});

test('getDistanceMeters gives 88.8 km for a degree of longitude at 37° north', () => {
  expect(getDistanceMeters({ lat: 37, lon: 27 }, { lat: 37, lon: 28 })).toBeCloseTo(88_804, -1);
});

test('projectCoordinates puts north-west at the top left', () => {
  expect(projectCoordinates(yalikavak).x).toBeLessThan(projectCoordinates(bodrum).x);
  expect(projectCoordinates(yalikavak).y).toBeLessThan(projectCoordinates(bodrum).y);
});

test('projectCoordinates preserves distance within half a percent', () => {
  const [start, end] = [bodrum, yalikavak].map(projectCoordinates);

  expect(Math.hypot(end.x - start.x, end.y - start.y) / getDistanceMeters(bodrum, yalikavak)).toBeCloseTo(1, 2);
});

test('fitViewport puts the outermost positions at the padding', () => {
  const viewport = fitViewport([bodrum, yalikavak], size, 20);

  expect(toViewportPoint(yalikavak, viewport).x).toBeCloseTo(20);
  expect(toViewportPoint(bodrum, viewport).x).toBeCloseTo(280);
});

test('fitViewport centres a single position in a view of 6 km', () => {
  const viewport = fitViewport([bodrum], size, 20);

  expect(toViewportPoint(bodrum, viewport)).toEqual({ x: expect.closeTo(150), y: expect.closeTo(150) });
  expect(viewport.metersPerPoint * size.width).toBe(6000);
});
