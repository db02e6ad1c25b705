import { getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { getDefaultArea, type GuideIndex } from '../guide/guideIndex';
import type { PlanContent } from '../plan/schema';
import { computeTimeline } from '../plan/timeline';
import { getBodrumInstant, MILLISECONDS_PER_MINUTE } from '../time/bodrumTime';
import type { CalendarDate } from '../time/calendarDate';
import { MINUTES_PER_DAY } from '../time/clockTime';

/** Minutes after midnight in Bodrum. Dawn and dusk are the ends of civil twilight. */
export type Daylight = { dawnMinutes: number; sunsetMinutes: number; duskMinutes: number };

export type Sunset = {
  sunsetMinutes: number;
  /** The number of stops reached by sunset: the marker is drawn after that many stops. */
  precedingStopCount: number;
};

/** `position` is within the region, where the sun rises and sets every day. */
export function computeDaylight(date: CalendarDate, position: Coordinates): Daylight {
  const midnight = getBodrumInstant(date, 0);
  const { dawn, sunset, dusk } = getTimes(getBodrumInstant(date, MINUTES_PER_DAY / 2), position.lat, position.lon);
  const toMinutes = (instant: Date): number =>
    Math.round((instant.getTime() - midnight.getTime()) / MILLISECONDS_PER_MINUTE);
  return { dawnMinutes: toMinutes(dawn!), sunsetMinutes: toMinutes(sunset!), duskMinutes: toMinutes(dusk!) };
}

/** Returns the daylight at the plan's start area. It differs by less than 2 minutes across the peninsula. */
export function computePlanDaylight(date: CalendarDate, startAreaId: string, guideIndex: GuideIndex): Daylight {
  return computeDaylight(date, guideIndex.areasById.get(startAreaId) ?? getDefaultArea(guideIndex));
}

/** Returns the sunset on the plan's date and its position among the stops; undefined for an undated plan. */
export function findSunset(plan: PlanContent, guideIndex: GuideIndex): Sunset | undefined {
  if (!plan.date) return undefined;
  const { sunsetMinutes } = computePlanDaylight(plan.date, plan.startAreaId, guideIndex);
  const precedingVisits = computeTimeline(plan).visits.filter((visit) => visit.arrivalMinutes <= sunsetMinutes);
  return { sunsetMinutes, precedingStopCount: precedingVisits.length };
}
