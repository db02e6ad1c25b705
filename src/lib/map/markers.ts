import type { Coordinates } from '../geo/coordinates';
import { type Point, projectCoordinates } from '../geo/projection';
import type { Category } from '../guide/schema';

export type Pin = Coordinates & { id: string; category: Category; label: string };

/** One pin, or a cluster of pins that would overlap. It is drawn at the position of `anchor`. */
export type Marker = { anchor: Pin; pins: Pin[] };

/** A category's part of a cluster, as fractions of the whole from 0 to 1. */
export type CategoryShare = { category: Category; start: number; end: number };

/** The minimum distance between two markers, in points. */
export const MARKER_SPACING = 40;

const SCALE_STEPS_PER_DOUBLING = 4;

/** Markers by cell index. Their points are in cell widths. */
type Grid = Map<number, { point: Point; marker: Marker }[]>;

/** More than the region's width in cells at the closest scale. */
const GRID_COLUMN_COUNT = 10_000;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * GRID_COLUMN_COUNT + column));

/** Rounds a scale up to a fixed step, so that clusters change a few times during a zoom and not on every frame. */
export function getClusterScale(metersPerPoint: number): number {
  return 2 ** (Math.ceil(Math.log2(metersPerPoint) * SCALE_STEPS_PER_DOUBLING) / SCALE_STEPS_PER_DOUBLING);
}

/** Assigns each pin to exactly one marker. Markers are at least `MARKER_SPACING` apart at `metersPerPoint`. */
export function clusterPins(pins: readonly Pin[], metersPerPoint: number): Marker[] {
  const spacingMeters = MARKER_SPACING * metersPerPoint;
  // The first pass can anchor a cluster at an outlier, so the second starts from each cluster's central pin.
  const centralPins = groupNearbyPins(pins, spacingMeters)
    .sort((first, second) => second.pins.length - first.pins.length)
    .map((marker) => findCentralPin(marker.pins));
  return groupNearbyPins([...new Set([...centralPins, ...pins])], spacingMeters);
}

/** Adds each pin, in order, to the nearest marker within `spacingMeters`, or makes it the anchor of a new one. */
function groupNearbyPins(pins: readonly Pin[], spacingMeters: number): Marker[] {
  const markers: Marker[] = [];
  // A grid cell is one spacing wide, so every marker within reach of a pin is in the nine cells around it.
  const grid: Grid = new Map();

  for (const pin of pins) {
    const { x, y } = projectCoordinates(pin);
    const point = { x: x / spacingMeters, y: y / spacingMeters };
    const nearestMarker = findNearestMarker(grid, point);
    if (nearestMarker) {
      nearestMarker.pins.push(pin);
    } else {
      const marker = { anchor: pin, pins: [pin] };
      const cellIndex = getCellIndex(point);
      markers.push(marker);
      grid.set(cellIndex, [...(grid.get(cellIndex) ?? []), { point, marker }]);
    }
  }
  return markers;
}

/** Returns the nearest marker that is less than one cell width from `point`. */
function findNearestMarker(grid: Grid, point: Point): Marker | undefined {
  const cellIndex = getCellIndex(point);
  let nearestMarker: Marker | undefined;
  let nearestDistance = 1;
  for (const offset of NEIGHBOUR_OFFSETS) {
    for (const entry of grid.get(cellIndex + offset) ?? []) {
      const distance = Math.hypot(entry.point.x - point.x, entry.point.y - point.y);
      if (distance >= nearestDistance) continue;
      nearestMarker = entry.marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}

function getCellIndex({ x, y }: Point): number {
  return Math.floor(y) * GRID_COLUMN_COUNT + Math.floor(x);
}

function findCentralPin(pins: readonly Pin[]): Pin {
  const meanLat = pins.reduce((sum, pin) => sum + pin.lat, 0) / pins.length;
  const meanLon = pins.reduce((sum, pin) => sum + pin.lon, 0) / pins.length;
  const getOffset = (pin: Pin): number => Math.hypot(pin.lat - meanLat, pin.lon - meanLon);
  return pins.reduce((centralPin, pin) => (getOffset(pin) < getOffset(centralPin) ? pin : centralPin));
}

/** Anchors the marker that contains `placeId` at that pin. The other markers keep their identity. */
export function anchorSelectedPin(markers: readonly Marker[], placeId: string | undefined): Marker[] {
  return markers.map((marker) => {
    const selectedPin = marker.pins.find((pin) => pin.id === placeId);
    return selectedPin ? { anchor: selectedPin, pins: marker.pins } : marker;
  });
}

/** Returns the accessible name, such as "Bodrum Castle" or "Bodrum Castle +3". */
export function getMarkerLabel({ anchor, pins }: Marker): string {
  return pins.length === 1 ? anchor.label : `${anchor.label} +${pins.length - 1}`;
}

export function getCategoryShares(pins: readonly Pin[]): CategoryShare[] {
  const sortedCategories = pins.map((pin) => pin.category).sort();
  return [...new Set(sortedCategories)].map((category) => ({
    category,
    start: sortedCategories.indexOf(category) / pins.length,
    end: (sortedCategories.lastIndexOf(category) + 1) / pins.length,
  }));
}
