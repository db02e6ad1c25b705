import { distance } from '@turf/distance';

export type Coordinates = { lat: number; lon: number };

/** The guide's coverage, in degrees. It includes the airport and the boat-trip islands. */
export const REGION_BOUNDS = { south: 36.8, north: 37.35, west: 27, east: 27.9 } as const;

/** Returns the great-circle distance. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  return distance([origin.lon, origin.lat], [destination.lon, destination.lat], { units: 'meters' });
}
