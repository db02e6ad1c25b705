import { isEventOnDate } from '../events/eventDates';
import type { GuideIndex } from '../guide/guideIndex';
import type { Category, Event, Place } from '../guide/schema';
import { isBoatLeg } from '../plan/legs';
import type { PlanContent } from '../plan/schema';
import { computeTimeline } from '../plan/timeline';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { MINUTES_PER_DAY } from '../time/clockTime';
import {
  findClosingMinutes,
  findOpeningConflict,
  getDayOffset,
  type OpeningConflict,
  type Visit,
} from './openingHours';
import { computeReturnTrip } from './returnTrip';
import { computePlanDaylight, type Daylight } from './sunset';

const LONG_WALK_MINUTES = 60;
const DAYLIGHT_CATEGORIES: readonly Category[] = ['beach', 'bay', 'ancientSite'];

/** A finding about one stop. Times are timeline minutes. */
export type PlanCheck = { stopId: string } & (
  | (OpeningConflict & { sourceId: string })
  | { kind: 'afterDark'; sunsetMinutes: number }
  /** About the leg that arrives at the stop. */
  | { kind: 'longWalk'; travelMinutes: number }
  /** On the first stop of the day. */
  | { kind: 'publicHoliday'; event: Event }
  /** On the first stop in the market's area. */
  | { kind: 'market'; event: Event; areaId: string }
);

/** A warning that a change introduces. `lateReturn` is about the whole plan. */
export type NewWarning = PlanCheck | { kind: 'lateReturn'; lateMinutes: number };

type DatedStop = { stopId: string; place: Place | undefined; visit: Visit; visitDate: CalendarDate };

/** Returns the findings in stop order. An undated plan is checked for long walks only. */
export function findPlanChecks(plan: PlanContent, guideIndex: GuideIndex): PlanCheck[] {
  const checks = [...findLongWalks(plan), ...(plan.date ? findDatedChecks(plan, plan.date, guideIndex) : [])];
  return plan.stops.flatMap((stop) => checks.filter((check) => check.stopId === stop.id));
}

/** Returns false for a holiday or market, which inform about the day and report no fault in the plan. */
function isWarning(check: PlanCheck): boolean {
  return check.kind !== 'publicHoliday' && check.kind !== 'market';
}

/** Returns the warnings that `changedPlan` has and `plan` does not. */
export function findNewWarnings(plan: PlanContent, changedPlan: PlanContent, guideIndex: GuideIndex): NewWarning[] {
  const existingChecks = findPlanChecks(plan, guideIndex);
  const warnings: NewWarning[] = findPlanChecks(changedPlan, guideIndex).filter(
    (check) =>
      isWarning(check) && !existingChecks.some(({ kind, stopId }) => kind === check.kind && stopId === check.stopId),
  );
  const lateMinutes = getLateMinutes(changedPlan, guideIndex);
  if (lateMinutes > getLateMinutes(plan, guideIndex)) warnings.push({ kind: 'lateReturn', lateMinutes });
  return warnings;
}

function getLateMinutes(plan: PlanContent, guideIndex: GuideIndex): number {
  const returnTrip = computeReturnTrip(plan, guideIndex);
  return returnTrip?.kind === 'late' ? returnTrip.lateMinutes : 0;
}

function findLongWalks({ mode, stops }: PlanContent): PlanCheck[] {
  if (mode !== 'walk') return [];
  return stops.flatMap((stop, index): PlanCheck[] => {
    const origin = stops[index - 1];
    const travelMinutes = stop.travelMinutesFromPrev ?? 0;
    const isLongWalk = origin && !isBoatLeg(origin, stop) && travelMinutes > LONG_WALK_MINUTES;
    return isLongWalk ? [{ kind: 'longWalk', stopId: stop.id, travelMinutes }] : [];
  });
}

function findDatedChecks(plan: PlanContent, planDate: CalendarDate, guideIndex: GuideIndex): PlanCheck[] {
  const { visits } = computeTimeline(plan);
  const daylight = computePlanDaylight(planDate, plan.startAreaId, guideIndex);
  const stops = plan.stops.map((stop, index): DatedStop => {
    const visit = visits[index]!;
    const visitDate = addCalendarDays(planDate, getDayOffset(visit));
    return { stopId: stop.id, place: guideIndex.placesById.get(stop.placeId), visit, visitDate };
  });
  return [
    ...stops.flatMap((stop) => checkPlace(stop, planDate, daylight) ?? []),
    ...guideIndex.guide.events.flatMap((event) => checkEvent(event, stops, guideIndex) ?? []),
  ];
}

/** Known opening hours take precedence over darkness, because a site that opens at night is lit. */
function checkPlace(
  { stopId, place, visit }: DatedStop,
  planDate: CalendarDate,
  daylight: Daylight,
): PlanCheck | undefined {
  if (!place) return undefined;
  const hours = place.openingHours;
  if (hours) {
    const conflict = findOpeningConflict(hours, planDate, visit);
    if (conflict) return { ...conflict, stopId, sourceId: hours.sourceId };
    if (findClosingMinutes(hours, planDate, visit) !== undefined) return undefined;
  }
  const isAfterDark = needsDaylight(place) && isPartlyDark(visit, daylight);
  return isAfterDark ? { kind: 'afterDark', stopId, sunsetMinutes: daylight.sunsetMinutes } : undefined;
}

function needsDaylight({ category, isIndoor }: Place): boolean {
  return DAYLIGHT_CATEGORIES.includes(category) && !isIndoor;
}

/** Uses the plan date's daylight for a stop on the next day too: it changes by under 2 minutes a day. */
function isPartlyDark(visit: Visit, { dawnMinutes, duskMinutes }: Daylight): boolean {
  const midnightMinutes = getDayOffset(visit) * MINUTES_PER_DAY;
  return visit.arrivalMinutes < midnightMinutes + dawnMinutes || visit.departureMinutes > midnightMinutes + duskMinutes;
}

function checkEvent(event: Event, stops: DatedStop[], guideIndex: GuideIndex): PlanCheck | undefined {
  if (event.kind === 'holiday') {
    const stop = stops.find(({ visitDate }) => isEventOnDate(event, visitDate));
    return stop && { kind: 'publicHoliday', stopId: stop.stopId, event };
  }
  const areaId = event.areaId ?? (event.placeId && guideIndex.placesById.get(event.placeId)?.areaId);
  if (event.kind !== 'market' || !areaId) return undefined;
  const stop = stops.find(({ place, visitDate }) => place?.areaId === areaId && isEventOnDate(event, visitDate));
  return stop && { kind: 'market', stopId: stop.stopId, event, areaId };
}
