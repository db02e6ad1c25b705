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

const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => ({ column, row })));

/** Rounds a scale up to a fixed step, so that clusters change a few times during a zoom and not on every frame. */
export function getClusterScale(metersPerPoint: number): number {
  return 2 ** (Math.ceil(Math.log2(metersPerPoint) * SCALE_STEPS_PER_DOUBLING) / SCALE_STEPS_PER_DOUBLING);
}

/** Assigns each pin to exactly one marker. Markers are at least `MARKER_SPACING` apart at `metersPerPoint`. */
export function clusterPins(pins: readonly Pin[], metersPerPoint: number): Marker[] {
  const spacingMeters = MARKER_SPACING * metersPerPoint;
  const markers: Marker[] = [];
  // A grid cell is one spacing wide, so every marker within reach of a pin is in the nine cells around it.
  const entriesByCell = new Map<string, { point: Point; marker: Marker }[]>();

  for (const pin of pins) {
    const point = projectCoordinates(pin);
    const column = Math.floor(point.x / spacingMeters);
    const row = Math.floor(point.y / spacingMeters);
    const [nearest] = NEIGHBOUR_OFFSETS.flatMap(
      (offset) => entriesByCell.get(`${column + offset.column},${row + offset.row}`) ?? [],
    )
      .map((entry) => ({ ...entry, meters: Math.hypot(entry.point.x - point.x, entry.point.y - point.y) }))
      .sort((first, second) => first.meters - second.meters);

    if (nearest && nearest.meters < spacingMeters) {
      nearest.marker.pins.push(pin);
    } else {
      const marker = { anchor: pin, pins: [pin] };
      const cellKey = `${column},${row}`;
      markers.push(marker);
      entriesByCell.set(cellKey, [...(entriesByCell.get(cellKey) ?? []), { point, marker }]);
    }
  }
  return markers;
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
