import { countCodePoints } from '../text/codePoints';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type PlanContent } from './schema';

export type PlanError =
  | { kind: 'titleMissing' }
  | { kind: 'titleTooLong' }
  | { kind: 'noStops' }
  | { kind: 'noteTooLong'; stopIndex: number };

/** Returns the limits that `plan` breaks, in screen order. A plan is saved or shared only without errors. */
export function findPlanErrors(plan: PlanContent): PlanError[] {
  const errors: PlanError[] = [];
  const title = plan.title.trim();
  if (title === '') errors.push({ kind: 'titleMissing' });
  if (countCodePoints(title) > MAX_TITLE_LENGTH) errors.push({ kind: 'titleTooLong' });
  if (plan.stops.length === 0) errors.push({ kind: 'noStops' });
  plan.stops.forEach((stop, stopIndex) => {
    if (countCodePoints(stop.note) > MAX_NOTE_LENGTH) errors.push({ kind: 'noteTooLong', stopIndex });
  });
  return errors;
}
