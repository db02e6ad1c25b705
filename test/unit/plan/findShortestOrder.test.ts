import * as fc from 'fast-check';

import { findShortestOrder } from '../../../src/lib/plan/findShortestOrder';

const createMatrix = (stopCount, getMinutes) =>
  Array.from({ length: stopCount }, (_, origin) =>
    Array.from({ length: stopCount }, (_, destination) => getMinutes(origin, destination)),
  );

/** Tries every order in lexicographic sequence and keeps the first shortest one. */
function findOrderByBruteForce(matrix, fixedStopIndexes) {
  let best = { order: [], minutes: Infinity };
  function extendOrder(order, minutes) {
    if (order.length === matrix.length && minutes < best.minutes) best = { order, minutes };
    for (const stop of matrix.keys()) {
      const isAllowed =
        stop === order.length || ![stop, order.length].some((index) => fixedStopIndexes.includes(index));
      if (isAllowed && !order.includes(stop)) extendOrder([...order, stop], minutes + matrix[order.at(-1)][stop]);
    }
  }
  extendOrder([0], 0);
  return best.order;
}

const createMatrixArbitrary = (stopCount) => {
  const length = { minLength: stopCount, maxLength: stopCount };
  return fc.array(fc.array(fc.nat(40), length), length);
};

describe.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('%i stops', (stopCount) => {
  test('the order equals brute force on asymmetric matrices', () => {
    fc.assert(
      fc.property(createMatrixArbitrary(stopCount), (matrix) => {
        expect(findShortestOrder(matrix)).toEqual(findOrderByBruteForce(matrix, []));
      }),
      { seed: stopCount, numRuns: 10 },
    );
  });

  test('the order equals brute force with fixed stops', () => {
    const fixedIndexes = fc.uniqueArray(fc.nat(stopCount - 1), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(createMatrixArbitrary(stopCount), fixedIndexes, (matrix, fixedStopIndexes) => {
        expect(findShortestOrder(matrix, { fixedStopIndexes })).toEqual(
          findOrderByBruteForce(matrix, fixedStopIndexes),
        );
      }),
      { seed: stopCount, numRuns: 25 },
    );
  });
});

test('15 stops on a line are visited along it', () => {
  const positions = [0, 9, 4, 13, 1, 7, 11, 2, 14, 5, 8, 3, 12, 6, 10];
  const matrix = createMatrix(15, (origin, destination) => Math.abs(positions[origin] - positions[destination]));
  expect(findShortestOrder(matrix).map((stop) => positions[stop])).toEqual([...positions.keys()]);
});

test.each([7, Infinity])('the present order is kept when every leg takes %d minutes', (minutes) => {
  expect(findShortestOrder(createMatrix(5, () => minutes))).toEqual([0, 1, 2, 3, 4]);
});

test('no stops give an empty order', () => {
  expect(findShortestOrder([])).toEqual([]);
});

test.each([
  ['16 stops', createMatrix(16, () => 1), []],
  ['a matrix that is not square', [[0, 1], [1]], []],
  ['a NaN leg', createMatrix(2, () => NaN), []],
  ['a fixed index past the last stop', createMatrix(2, () => 1), [2]],
])('%s is refused', (_fault, matrix, fixedStopIndexes) => {
  expect(() => findShortestOrder(matrix, { fixedStopIndexes })).toThrow(RangeError);
});
