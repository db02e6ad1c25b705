import type { PlanError } from '../../lib/plan/findPlanErrors';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../lib/plan/schema';
import type { ToastRequest } from '../../store/toastStore';

/** Returns the message that tells the user how to correct `error`. */
export function describePlanError(error: PlanError): Pick<ToastRequest, 'messageKey' | 'values'> {
  const messageKey = `editor.errors.${error.kind}` as const;
  return error.kind === 'noteTooLong'
    ? { messageKey, values: { maximum: MAX_NOTE_LENGTH, number: error.stopIndex + 1 } }
    : { messageKey, values: { maximum: MAX_TITLE_LENGTH } };
}
