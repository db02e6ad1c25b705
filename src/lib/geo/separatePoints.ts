import type { Point } from './projection';

const MAX_PASS_COUNT = 30;

/** Returns `points` pushed apart to about `minDistance`, so that markers on close or equal positions stay readable. */
export function separatePoints(points: readonly Point[], minDistance: number): Point[] {
  const result = points.map((point) => ({ ...point }));
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    let hasMoved = false;
    result.forEach((first, firstIndex) => {
      result.slice(firstIndex + 1).forEach((second, offset) => {
        const distance = Math.hypot(second.x - first.x, second.y - first.y);
        if (distance >= minDistance - 0.5) return;
        // Equal points have no direction, so each pair gets an angle of its own.
        const angle = distance === 0 ? firstIndex + offset : Math.atan2(second.y - first.y, second.x - first.x);
        const shiftX = (Math.cos(angle) * (minDistance - distance)) / 2;
        const shiftY = (Math.sin(angle) * (minDistance - distance)) / 2;
        first.x -= shiftX;
        first.y -= shiftY;
        second.x += shiftX;
        second.y += shiftY;
        hasMoved = true;
      });
    });
    if (!hasMoved) break;
  }
  return result;
}
