import { type Coordinates, REGION_BOUNDS } from '../geo/coordinates';
import { fitViewport, type Point, projectCoordinates, type Size, type Viewport } from '../geo/projection';

/** What a map shows: its centre in projected metres, and its scale. */
export type Camera = { center: Point; metersPerPoint: number };

/** The scale limits of one kind of map, and the scale at which it shows a single place, in metres per point. */
export type ScaleRange = { min: number; place: number; max: number };

export const STREET_MAP_SCALES: ScaleRange = { min: 0.5, place: 6, max: 240 };
/** The bundled coastline is too coarse for a closer view. */
export const COASTLINE_SCALES: ScaleRange = { min: 12, place: 16, max: 240 };

/** The length of the equator divided by the 256 points of a zoom 0 tile, at the region's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = (40_075_017 / 256) * Math.cos((REGION_BOUNDS.south * Math.PI) / 180);

const REGION_SIZE = projectCoordinates({ lat: REGION_BOUNDS.south, lon: REGION_BOUNDS.east });

/** Returns the camera that shows the non-empty `positions` within `size`, `padding` points from each edge. */
export function fitCamera(
  positions: readonly Coordinates[],
  size: Size,
  padding: number,
  minMetersPerPoint: number,
): Camera {
  const { origin, metersPerPoint } = fitViewport(positions, size, padding, minMetersPerPoint);
  return panCamera({ center: origin, metersPerPoint }, { x: -size.width / 2, y: -size.height / 2 });
}

/** Returns the camera after the map's content has moved by `offset` points. */
export function panCamera({ center, metersPerPoint }: Camera, offset: Point): Camera {
  return {
    center: { x: center.x - offset.x * metersPerPoint, y: center.y - offset.y * metersPerPoint },
    metersPerPoint,
  };
}

/** Magnifies by `factor` within `scales`. The content at `focalOffset` points from the centre does not move. */
export function zoomCamera(camera: Camera, factor: number, scales: ScaleRange, focalOffset: Point): Camera {
  const { center } = panCamera(camera, { x: -focalOffset.x, y: -focalOffset.y });
  const metersPerPoint = clampValue(camera.metersPerPoint / factor, scales.min, scales.max);
  return panCamera({ center, metersPerPoint }, focalOffset);
}

/** Keeps the centre inside the guide's region and the scale inside `scales`. */
export function clampCamera({ center, metersPerPoint }: Camera, scales: ScaleRange): Camera {
  return {
    center: { x: clampValue(center.x, 0, REGION_SIZE.x), y: clampValue(center.y, 0, REGION_SIZE.y) },
    metersPerPoint: clampValue(metersPerPoint, scales.min, scales.max),
  };
}

/** Returns `start` for a `fraction` of 0 and `end` for 1. */
export function interpolateCamera(start: Camera, end: Camera, fraction: number): Camera {
  const interpolateValue = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    center: { x: interpolateValue(start.center.x, end.center.x), y: interpolateValue(start.center.y, end.center.y) },
    metersPerPoint: interpolateValue(start.metersPerPoint, end.metersPerPoint),
  };
}

export function getCameraViewport(camera: Camera, size: Size): Viewport {
  const { center: origin, metersPerPoint } = panCamera(camera, { x: size.width / 2, y: size.height / 2 });
  return { ...size, origin, metersPerPoint };
}

/** Converts a scale to the zoom level of a Mercator tile map. */
export function toZoomLevel(metersPerPoint: number): number {
  return Math.log2(METERS_PER_POINT_AT_ZOOM_0 / metersPerPoint);
}

export function toMetersPerPoint(zoomLevel: number): number {
  return METERS_PER_POINT_AT_ZOOM_0 / 2 ** zoomLevel;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
