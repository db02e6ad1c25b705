import land from '../../../content/coastline/land.json';
import { type Point, projectCoordinates } from './projection';

/** The length of edge that a rounded corner replaces on each side of a vertex. */
const CORNER_METERS = 260;

let landPath: string | undefined;

/** Returns the SVG path of the land, in projected metres. It is computed on first use. */
export function getLandPath(): string {
  landPath ??= land.geometries
    // A GeoJSON ring repeats its first vertex at the end.
    .map(({ coordinates: [outerRing] }) =>
      outerRing!.slice(1).map(([lon, lat]) => projectCoordinates({ lat: lat!, lon: lon! })),
    )
    .map(createRoundedPath)
    .join('');
  return landPath;
}

function createRoundedPath(vertices: Point[]): string {
  const corners = vertices.map((vertex, index) => {
    const entry = moveTowards(vertex, vertices.at(index - 1)!);
    const exit = moveTowards(vertex, vertices[(index + 1) % vertices.length]!);
    return `${formatPoint(entry)}Q${formatPoint(vertex)} ${formatPoint(exit)}`;
  });
  return `M${corners.join('L')}Z`;
}

function moveTowards(start: Point, end: Point): Point {
  const fraction = Math.min(0.5, CORNER_METERS / Math.hypot(end.x - start.x, end.y - start.y));
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}
