import { MAX_STOP_COUNT } from '../guide/schema';

export type ShortestOrderOptions = {
  /** Stops that keep their position. Index 0 always does. */
  fixedStopIndexes?: readonly number[];
};

/**
 * Returns the stop indexes in the order with the least travel, starting with 0 and not returning to it.
 * `travelMinutesMatrix[origin][destination]` may be asymmetric. Among equal orders the lexicographically first is
 * returned, so the present order wins a tie.
 */
export function findShortestOrder(
  travelMinutesMatrix: readonly (readonly number[])[],
  { fixedStopIndexes = [] }: ShortestOrderOptions = {},
): number[] {
  validateInput(travelMinutesMatrix, fixedStopIndexes);
  const stopCount = travelMinutesMatrix.length;
  if (stopCount === 0) return [];

  const nextStops = computeNextStops(travelMinutesMatrix, getAllowedMasks(stopCount, fixedStopIndexes));
  const order = [0];
  for (let visitedMask = 1, stop = 0; order.length < stopCount; visitedMask |= 1 << stop) {
    stop = nextStops[visitedMask * stopCount + stop]!;
    order.push(stop);
  }
  return order;
}

function validateInput(matrix: readonly (readonly number[])[], fixedStopIndexes: readonly number[]): void {
  const stopCount = matrix.length;
  if (stopCount > MAX_STOP_COUNT) {
    throw new RangeError(`travelMinutesMatrix has ${stopCount} rows; the limit is ${MAX_STOP_COUNT}`);
  }
  if (!matrix.every((row) => row.length === stopCount && row.every((minutes) => minutes >= 0))) {
    throw new RangeError(`travelMinutesMatrix must hold ${stopCount} by ${stopCount} non-negative numbers`);
  }
  if (!fixedStopIndexes.every((index) => matrix[index] !== undefined)) {
    throw new RangeError(`fixedStopIndexes [${fixedStopIndexes}] must be integers from 0 to ${stopCount - 1}`);
  }
}

/** Returns, for each position in the order, the bit mask of the stops that may take it. */
function getAllowedMasks(stopCount: number, fixedStopIndexes: readonly number[]): number[] {
  const fixedMask = fixedStopIndexes.reduce((mask, index) => mask | (1 << index), 1);
  return Array.from({ length: stopCount }, (_, position) => fixedMask & (1 << position) || ~fixedMask);
}

/**
 * The Held-Karp algorithm, run backwards. A state is a mask of visited stops and the current stop, stored at
 * `visitedMask * stopCount + currentStop`. Returns each state's best next stop.
 */
function computeNextStops(matrix: readonly (readonly number[])[], allowedMasks: number[]): Uint8Array {
  const stopCount = matrix.length;
  const maskCount = 1 << stopCount;
  const remainingMinutes = new Float64Array(maskCount * stopCount);
  const nextStops = new Uint8Array(maskCount * stopCount);
  // Reused for every mask, because allocating them would dominate the run time.
  const visitedStops: number[] = [];
  const candidateStops: number[] = [];
  const minutesAfterCandidate: number[] = [];

  // Stop 0 is always visited, so masks are odd. The full mask has no remaining minutes.
  for (let visitedMask = maskCount - 3; visitedMask >= 1; visitedMask -= 2) {
    let visitedCount = 0;
    for (let mask = visitedMask; mask !== 0; mask &= mask - 1) {
      visitedStops[visitedCount++] = 31 - Math.clz32(mask & -mask);
    }

    const candidateMask = allowedMasks[visitedCount]! & ~visitedMask;
    let candidateCount = 0;
    for (let stop = 1; stop < stopCount; stop++) {
      if ((candidateMask & (1 << stop)) === 0) continue;
      candidateStops[candidateCount] = stop;
      minutesAfterCandidate[candidateCount++] = remainingMinutes[(visitedMask | (1 << stop)) * stopCount + stop]!;
    }

    for (let visitedIndex = 0; visitedIndex < visitedCount; visitedIndex++) {
      const currentStop = visitedStops[visitedIndex]!;
      const legMinutes = matrix[currentStop]!;
      let bestMinutes = Infinity;
      let bestIndex = 0;
      for (let index = 0; index < candidateCount; index++) {
        const minutes = legMinutes[candidateStops[index]!]! + minutesAfterCandidate[index]!;
        if (minutes < bestMinutes) {
          bestMinutes = minutes;
          bestIndex = index;
        }
      }
      remainingMinutes[visitedMask * stopCount + currentStop] = bestMinutes;
      nextStops[visitedMask * stopCount + currentStop] = candidateStops[bestIndex]!;
    }
  }
  return nextStops;
}
