import { v4 as createUuid } from 'uuid';

import type { GuideIndex } from '../guide/guideIndex';
import type { Itinerary, Place } from '../guide/schema';
import type { Language } from '../text/languages';
import { localizeText } from '../text/localizedText';
import { EMPTY_LEG } from './legs';
import type { PlaceSnapshot, Plan, PlanContent, PlanStop } from './schema';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_VISIT_MINUTES = 60;

/** Returns a plan with `content`, a new id and `now` as both timestamps. */
export function createPlan(content: PlanContent, now: Date): Plan {
  const timestamp = now.toISOString();
  return { ...content, id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
}

export function createEmptyPlan(title: string, startAreaId: string, now: Date): Plan {
  return createPlan({ title, startTime: DEFAULT_START_TIME, startAreaId, mode: 'drive', stops: [] }, now);
}

export function createPlanFromItinerary(
  itinerary: Itinerary,
  guideIndex: GuideIndex,
  language: Language,
  now: Date,
): Plan {
  return { ...createPlan(getItineraryContent(itinerary, guideIndex, language), now), sourceItineraryId: itinerary.id };
}

export function getItineraryContent(itinerary: Itinerary, guideIndex: GuideIndex, language: Language): PlanContent {
  return {
    title: localizeText(itinerary.title, language),
    startTime: itinerary.startTime ?? DEFAULT_START_TIME,
    startAreaId: itinerary.startAreaId,
    mode: itinerary.mode,
    // Guide validation guarantees that an itinerary's places exist.
    stops: itinerary.stops.map((stop) => ({ ...createStop(guideIndex.placesById.get(stop.placeId)!), ...stop })),
  };
}

export function createStop(place: Place): PlanStop {
  return {
    id: createUuid(),
    placeId: place.id,
    visitMinutes: place.defaultVisitMinutes ?? DEFAULT_VISIT_MINUTES,
    note: '',
    placeSnapshot: createPlaceSnapshot(place),
    ...EMPTY_LEG,
  };
}

/** Returns `stop` with a new snapshot of its place, or unchanged if the guide does not list the place. */
export function refreshSnapshot(stop: PlanStop, guideIndex: GuideIndex): PlanStop {
  const place = guideIndex.placesById.get(stop.placeId);
  return place ? { ...stop, placeSnapshot: createPlaceSnapshot(place) } : stop;
}

function createPlaceSnapshot({ name, lat, lon, isBoatOnly }: Place): PlaceSnapshot {
  return isBoatOnly ? { name, lat, lon, isBoatOnly } : { name, lat, lon };
}
