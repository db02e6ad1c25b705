import type { Point, Size } from '../geo/projection';

export type LabelRequest = { text: string; point: Point };
export type LabelLayout = Size & Point & { text: string };

type Rectangle = Size & Point;

const LABEL_HEIGHT = 16;
/** Upper estimates for 12 pt text. A Chinese character is one em wide. */
const CHARACTER_WIDTH = 8;
const WIDE_CHARACTER_WIDTH = 12.5;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\u9fff]/;

/**
 * Returns the top left corner and size of each label, near its point and clear of the square markers and of
 * earlier labels. A label with no free position is omitted. All values are in points.
 */
export function layoutLabels(
  requests: readonly LabelRequest[],
  markerCenters: readonly Point[],
  markerSize: number,
): LabelLayout[] {
  const markers = markerCenters.map((center) => createRectangle(center, { width: markerSize, height: markerSize }));
  const labels: LabelLayout[] = [];
  for (const { text, point } of requests) {
    const size = { width: estimateTextWidth(text), height: LABEL_HEIGHT };
    const rectangle = getCandidateOffsets(size, markerSize)
      .map((offset) => createRectangle({ x: point.x + offset.x, y: point.y + offset.y }, size))
      .find((candidate) => ![...markers, ...labels].some((obstacle) => hasOverlap(candidate, obstacle)));
    if (rectangle) labels.push({ ...rectangle, text });
  }
  return labels;
}

/** The point itself, then below, above, right and left of it, at two distances. */
function getCandidateOffsets({ width, height }: Size, markerSize: number): Point[] {
  return [
    { x: 0, y: 0 },
    ...[markerSize * 0.25, markerSize * 0.65].flatMap((gap) => [
      { x: 0, y: gap + height / 2 },
      { x: 0, y: -gap - height / 2 },
      { x: gap + width / 2, y: 0 },
      { x: -gap - width / 2, y: 0 },
    ]),
  ];
}

function estimateTextWidth(text: string): number {
  return text.length * (WIDE_CHARACTER_PATTERN.test(text) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH);
}

function createRectangle(center: Point, size: Size): Rectangle {
  return { ...size, x: center.x - size.width / 2, y: center.y - size.height / 2 };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
