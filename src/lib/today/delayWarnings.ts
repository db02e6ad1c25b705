import { findNewWarnings, findPlanChecks, type PlanCheck } from '../checks/planChecks';
import type { GuideIndex } from '../guide/guideIndex';
import type { ClockTime } from '../time/clockTime';
import type { DatedPlan } from './delays';
import { getStopStatus, type PlanDay } from './planDay';

export type DelayWarning = PlanCheck | { kind: 'lateReturn'; returnTime: ClockTime };

/** Returns the warnings that `delayedPlan` has and `plan` does not. */
export function findDelayWarnings(plan: DatedPlan, delayedPlan: DatedPlan, guideIndex: GuideIndex): DelayWarning[] {
  const newWarnings = findNewWarnings(plan, delayedPlan, guideIndex);
  const checks = newWarnings.filter((warning) => warning.kind !== 'lateReturn').filter(isAboutVisit);
  const { returnTime } = plan;
  // applyDelays removes a return time that is before the delayed start.
  const isReturnLate = !delayedPlan.returnTime || newWarnings.some((warning) => warning.kind === 'lateReturn');
  return returnTime && isReturnLate ? [...checks, { kind: 'lateReturn', returnTime }] : checks;
}

/** Returns the warnings that the day's delays cause, except those about stops that are done. */
export function findRemainingWarnings(
  { savedPlan, delayedPlan, phase }: PlanDay,
  guideIndex: GuideIndex,
): DelayWarning[] {
  const doneStopIds = savedPlan.stops
    .filter((_stop, index) => getStopStatus(phase, index) === 'done')
    .map((stop) => stop.id);
  return findDelayWarnings(savedPlan, delayedPlan, guideIndex).filter(
    (warning) => warning.kind === 'lateReturn' || !doneStopIds.includes(warning.stopId),
  );
}

export function findVisitChecks(delayedPlan: DatedPlan, guideIndex: GuideIndex): PlanCheck[] {
  return findPlanChecks(delayedPlan, guideIndex).filter(isAboutVisit);
}

/** A delay adds minutes to a leg but no distance, so a delayed plan's `longWalk` checks are not valid. */
function isAboutVisit(check: PlanCheck): boolean {
  return check.kind !== 'longWalk';
}
