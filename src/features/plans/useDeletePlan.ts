import { useStores } from '../../hooks/useAppStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Plan } from '../../lib/plan/schema';
import { formatPlanTitle } from './formatPlanTitle';

type DeletedRecords = { savedPlan?: Plan; draft?: Plan; title: string };

/** Returns a function that deletes a plan and its draft, offers Undo, and resolves to whether it succeeded. */
export function useDeletePlan(): (planId: string) => Promise<boolean> {
  const { t } = useLocalization();
  const { plans, drafts, toasts } = useStores();
  const { showToast } = toasts.getState();

  async function restoreRecords(records: DeletedRecords): Promise<void> {
    try {
      if (records.savedPlan) await plans.getState().restorePlan(records.savedPlan);
      if (records.draft) drafts.getState().putDraft(records.draft);
    } catch {
      // The records exist only in this closure now, so they become a draft rather than being lost.
      drafts.getState().putDraft((records.draft ?? records.savedPlan)!);
      showToast({ messageKey: 'plans.restoreFailed', values: { title: records.title }, isError: true });
    }
  }

  return async (planId) => {
    const savedPlan = plans.getState().plansById[planId];
    const draft = drafts.getState().draftsById[planId];
    const plan = savedPlan ?? draft;
    if (!plan) return true;
    try {
      if (savedPlan) await plans.getState().deletePlan(planId);
    } catch {
      showToast({ messageKey: 'plans.deleteFailed', isError: true });
      return false;
    }
    drafts.getState().discardDraft(planId);
    const title = formatPlanTitle(plan.title, t);
    showToast({
      messageKey: 'plans.deleted',
      values: { title },
      action: { labelKey: 'common.undo', onPress: () => void restoreRecords({ savedPlan, draft, title }) },
      groupKey: `delete:${planId}`,
    });
    return true;
  };
}
