import type { Point, Size } from '../geo/projection';
import { clampValue } from './camera';

export type LabelRequest = { text: string; point: Point };

/** `x` and `y` are the top left corner. */
type Rectangle = Size & Point;
export type Circle = Point & { radius: number };

export type LabelLayout = Rectangle & {
  text: string;
  /** Keeps text that is narrower than `width` next to its anchor. */
  textAlign: 'left' | 'center' | 'right';
  /** Where to draw the town's dot. Undefined when a marker covers that point. */
  dot?: Point;
};

/** The free space that a town's dot needs around its centre. */
const DOT_RADIUS = 5;
const LABEL_HEIGHT = 16;
const SIDE_GAP = 2;
/** Upper estimates for 12 pt text. A Chinese character is one em wide. */
const CHARACTER_WIDTH = 7.5;
const WIDE_CHARACTER_WIDTH = 12.5;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\u9fff]/;

/**
 * Lays out each label so that it touches its anchor: the round marker that covers its point, or else a dot on the
 * point. Earlier requests have priority. A label is omitted when its anchor has no free side or already has a label.
 * All values are in points.
 */
export function layoutLabels(requests: readonly LabelRequest[], markers: readonly Circle[]): LabelLayout[] {
  const circles = [...markers];
  const labelledAnchors = new Set<Circle>();
  const labels: LabelLayout[] = [];

  for (const { text, point } of requests) {
    const coveringCircle = circles.find(({ x, y, radius }) => Math.hypot(x - point.x, y - point.y) < radius);
    const anchor = coveringCircle ?? { ...point, radius: DOT_RADIUS };
    if (labelledAnchors.has(anchor)) continue;
    if (!coveringCircle && labels.some((label) => overlapsCircle(label, anchor))) continue;

    const label = getCandidateLayouts(text, anchor).find(
      (candidate) =>
        !circles.some((circle) => circle !== anchor && overlapsCircle(candidate, circle)) &&
        !labels.some((otherLabel) => overlapsRectangle(candidate, otherLabel)),
    );
    if (!label) continue;
    labels.push(coveringCircle ? label : { ...label, dot: point });
    labelledAnchors.add(anchor);
    if (!coveringCircle) circles.push(anchor);
  }
  return labels;
}

/** Below, above, right and left of `anchor`, in order of preference. */
function getCandidateLayouts(text: string, { x, y, radius }: Circle): LabelLayout[] {
  const width = text.length * (WIDE_CHARACTER_PATTERN.test(text) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH);
  const label = { text, width, height: LABEL_HEIGHT };
  return [
    { ...label, x: x - width / 2, y: y + radius, textAlign: 'center' },
    { ...label, x: x - width / 2, y: y - radius - LABEL_HEIGHT, textAlign: 'center' },
    { ...label, x: x + radius + SIDE_GAP, y: y - LABEL_HEIGHT / 2, textAlign: 'left' },
    { ...label, x: x - radius - SIDE_GAP - width, y: y - LABEL_HEIGHT / 2, textAlign: 'right' },
  ];
}

function overlapsCircle({ x, y, width, height }: Rectangle, circle: Circle): boolean {
  const nearestPoint = { x: clampValue(circle.x, x, x + width), y: clampValue(circle.y, y, y + height) };
  return Math.hypot(nearestPoint.x - circle.x, nearestPoint.y - circle.y) < circle.radius;
}

function overlapsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
