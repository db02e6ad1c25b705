import type { GuideIndex } from '../guide/guideIndex';
import type { Itinerary, TravelMode } from '../guide/schema';
import type { CalendarDate } from '../time/calendarDate';

/** An undefined field does not filter. */
export type ItineraryFilters = { maxMinutes?: number; startAreaId?: string; mode?: TravelMode };

export function filterItineraries(
  itineraries: readonly Itinerary[],
  { maxMinutes, startAreaId, mode }: ItineraryFilters,
): Itinerary[] {
  return itineraries.filter(
    (itinerary) =>
      (maxMinutes === undefined || itinerary.totalMinutes <= maxMinutes) &&
      (startAreaId === undefined || itinerary.startAreaId === startAreaId) &&
      (mode === undefined || itinerary.mode === mode),
  );
}

/** Returns the oldest `lastChecked` among the itinerary's places. */
export function getOldestCheckDate(itinerary: Itinerary, guideIndex: GuideIndex): CalendarDate | undefined {
  return itinerary.stops.flatMap((stop) => guideIndex.placesById.get(stop.placeId)?.lastChecked ?? []).sort()[0];
}
