import { type Coordinates, REGION_BOUNDS } from './coordinates';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The part of the projected plane that a drawing shows: its top left corner in metres, and its scale. */
export type Viewport = Size & { origin: Point; metersPerPoint: number };

const METERS_PER_DEGREE = 111_320;
const LONGITUDE_SCALE = Math.cos((((REGION_BOUNDS.south + REGION_BOUNDS.north) / 2) * Math.PI) / 180);

/** The bundled coastline is too coarse for a narrower view. */
const MIN_SPAN_METERS = 6000;

/** Projects to metres east and south of the region's north-west corner (equirectangular). */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  return {
    x: (lon - REGION_BOUNDS.west) * METERS_PER_DEGREE * LONGITUDE_SCALE,
    y: (REGION_BOUNDS.north - lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `projectCoordinates`. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: REGION_BOUNDS.north - y / METERS_PER_DEGREE,
    lon: REGION_BOUNDS.west + x / (METERS_PER_DEGREE * LONGITUDE_SCALE),
  };
}

/** Returns the viewport of `size` that centres the non-empty `positions`, `padding` points from each edge. */
export function fitViewport(
  positions: readonly Coordinates[],
  size: Size,
  padding: number,
  minMetersPerPoint = MIN_SPAN_METERS / size.width,
): Viewport {
  const points = positions.map(projectCoordinates);
  const [left, right] = getRange(points.map((point) => point.x));
  const [top, bottom] = getRange(points.map((point) => point.y));
  const metersPerPoint = Math.max(
    (right - left) / (size.width - 2 * padding),
    (bottom - top) / (size.height - 2 * padding),
    minMetersPerPoint,
  );
  const origin = {
    x: (left + right - size.width * metersPerPoint) / 2,
    y: (top + bottom - size.height * metersPerPoint) / 2,
  };
  return { ...size, origin, metersPerPoint };
}

/** Returns the position in points from the viewport's top left corner. */
export function toViewportPoint(position: Coordinates, { origin, metersPerPoint }: Viewport): Point {
  const { x, y } = projectCoordinates(position);
  return { x: (x - origin.x) / metersPerPoint, y: (y - origin.y) / metersPerPoint };
}

function getRange(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}
