import * as v from 'valibot';

import type { Coordinates } from '../../../src/lib/geo/coordinates';
import { FULL_DAY_MINUTES, type Itinerary, type ItineraryStop, placeSchema } from '../../../src/lib/guide/schema';
import { estimateLeg } from '../../../src/lib/plan/estimateLeg';
import type { ContentReader } from './contentReader';
import { type ItineraryContent, itineraryContentSchema } from './contentSchemas';
import type { Content } from './readContent';

type RouteContent = Pick<ItineraryContent, 'mode' | 'stops'>;
export type LocationsById = ReadonlyMap<string, Coordinates & { isBoatOnly?: boolean }>;

// These accept an entry whose other fields have errors.
const locationSchema = v.object(v.pick(placeSchema, ['lat', 'lon', 'isBoatOnly']).entries);
const routeSchema = v.object(v.pick(itineraryContentSchema, ['mode', 'stops']).entries);

/** Computes the legs and the total. A leg to or from a place missing in `locationsById` has no minutes. */
export function computeRoute(
  route: RouteContent,
  locationsById: LocationsById,
): Pick<Itinerary, 'stops' | 'totalMinutes'> {
  const locations = route.stops.map(({ placeId }) => locationsById.get(placeId));
  const stops = route.stops.map(({ placeId, visitMinutes, leg }, stopIndex): ItineraryStop => {
    const visit = { placeId, visitMinutes };
    if (leg) return { ...visit, travelMinutesFromPrev: leg.minutes, travelMeters: leg.meters, travelSource: 'bundled' };

    const origin = locations[stopIndex - 1];
    const destination = locations[stopIndex];
    if (!origin || !destination) return { ...visit, travelSource: 'estimate' };

    const { travelMinutes, travelMeters } = estimateLeg(origin, destination, route.mode);
    return { ...visit, travelMinutesFromPrev: travelMinutes, travelMeters, travelSource: 'estimate' };
  });
  const totalMinutes = stops.reduce((total, stop) => total + stop.visitMinutes + (stop.travelMinutesFromPrev ?? 0), 0);
  return { stops, totalMinutes };
}

export function checkRoutes(reader: ContentReader, content: Content): void {
  const locationsById: LocationsById = new Map(
    content.places.flatMap(({ fields }) => (v.is(locationSchema, fields) ? [[fields.id, fields]] : [])),
  );
  for (const { file, fields } of content.itineraries) {
    if (!v.is(routeSchema, fields)) continue;
    checkLegs(reader, file, fields, locationsById);
    const { totalMinutes } = computeRoute(fields, locationsById);
    if (totalMinutes > FULL_DAY_MINUTES) {
      const limit = `${FULL_DAY_MINUTES} minutes (${FULL_DAY_MINUTES / 60} hours)`;
      reader.reportError(file, ['stops'], `Visits and legs take ${totalMinutes} minutes; the limit is ${limit}`);
    }
  }
}

function checkLegs(reader: ContentReader, file: string, { stops }: RouteContent, locationsById: LocationsById): void {
  stops.forEach((stop, stopIndex) => {
    const legPath = ['stops', stopIndex, 'leg'];
    const previousStop = stops[stopIndex - 1];
    if (!previousStop) {
      if (stop.leg) reader.reportError(file, legPath, 'The first stop has no inbound leg; remove the key');
      return;
    }
    const boatOnlyStop = [stop, previousStop].find(({ placeId }) => locationsById.get(placeId)?.isBoatOnly);
    if (boatOnlyStop && !stop.leg && stop.placeId !== previousStop.placeId) {
      reader.reportError(file, legPath, `Missing leg: "${boatOnlyStop.placeId}" is boat-only and has no land estimate`);
    }
  });
}
