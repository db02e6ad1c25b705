import { separatePoints } from '../../../src/lib/geo/separatePoints';

function getSmallestDistance(points) {
  const distances = points.flatMap((first, index) =>
    points.slice(index + 1).map((second) => Math.hypot(second.x - first.x, second.y - first.y)),
  );
  return Math.min(...distances);
}

const createPointsOnAxis = (...offsets: number[]) => offsets.map((x) => ({ x, y: 0 }));

test('distant points stay where they are', () => {
  expect(separatePoints(createPointsOnAxis(0, 50), 20)).toEqual(createPointsOnAxis(0, 50));
});

test('two close points move apart equally', () => {
  expect(separatePoints(createPointsOnAxis(0, 10), 20)).toEqual(createPointsOnAxis(-5, 15));
});

test('15 equal points end about the minimum distance apart', () => {
  const points = createPointsOnAxis(...Array(15).fill(0));

  expect(getSmallestDistance(separatePoints(points, 20))).toBeGreaterThan(18);
});

test('the input is not changed', () => {
  const points = createPointsOnAxis(0, 10);

  separatePoints(points, 20);

  expect(points).toEqual(createPointsOnAxis(0, 10));
});
