import type { Coordinates } from '../geo/coordinates';
import { type Point, projectCoordinates, type Size, unprojectPoint, type Viewport } from '../geo/projection';
import type { Camera } from './camera';

/** The edges of a north-up map, in degrees. */
export type Bounds = { south: number; north: number; west: number; east: number };

export function isWithinBounds({ lat, lon }: Coordinates, { south, north, west, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function getViewportBounds({ origin, width, height, metersPerPoint }: Viewport): Bounds {
  const northWest = unprojectPoint(origin);
  const southEast = unprojectPoint({ x: origin.x + width * metersPerPoint, y: origin.y + height * metersPerPoint });
  return { south: southEast.lat, north: northWest.lat, west: northWest.lon, east: southEast.lon };
}

/** Returns the camera of a map that is `width` points wide and shows `bounds`. */
export function getBoundsCamera({ south, north, west, east }: Bounds, width: number): Camera {
  const topLeft = projectCoordinates({ lat: north, lon: west });
  const bottomRight = projectCoordinates({ lat: south, lon: east });
  return {
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    metersPerPoint: (bottomRight.x - topLeft.x) / width,
  };
}

/** Returns `position` in points from the top left corner of a Mercator map of `size` that shows `bounds`. */
export function toBoundsPoint({ lat, lon }: Coordinates, { south, north, west, east }: Bounds, size: Size): Point {
  return {
    x: ((lon - west) / (east - west)) * size.width,
    y: ((toMercatorY(north) - toMercatorY(lat)) / (toMercatorY(north) - toMercatorY(south))) * size.height,
  };
}

function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180));
}
