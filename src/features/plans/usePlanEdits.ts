import { useMemo } from 'react';

import { useStores } from '../../hooks/useAppStore';
import type { GuideIndex } from '../../lib/guide/guideIndex';
import type { Plan } from '../../lib/plan/schema';
import type { ToastRequest } from '../../store/toastStore';
import { getCurrentPlan } from './usePlanSelector';

const UNDO_TOAST_GROUP_KEY = 'plan-edit';

type PlanEdit = (plan: Plan, guideIndex: GuideIndex) => Plan;

type PlanEdits = {
  editPlan: (edit: PlanEdit) => void;
  editPlanWithUndo: (edit: PlanEdit, toast: Pick<ToastRequest, 'messageKey' | 'values'>) => void;
  withdrawUndo: () => void;
};

/** Returns stable functions that edit the plan's draft. */
export function usePlanEdits(planId: string): PlanEdits {
  const stores = useStores();
  return useMemo(() => {
    const withdrawUndo = (): void => stores.toasts.getState().dismissToastGroup(UNDO_TOAST_GROUP_KEY);

    function editPlan(edit: PlanEdit): void {
      // Undo restores a whole earlier plan, so it would also revert this edit.
      withdrawUndo();
      stores.drafts.getState().editDraft(planId, (plan) => edit(plan, stores.guide.getState().guideIndex));
    }

    return {
      editPlan,
      withdrawUndo,
      editPlanWithUndo(edit, toast) {
        const previousPlan = getCurrentPlan(stores, planId);
        if (!previousPlan) return;
        editPlan(edit);
        const action = { labelKey: 'common.undo', onPress: () => editPlan(() => previousPlan) } as const;
        stores.toasts.getState().showToast({ ...toast, action, groupKey: UNDO_TOAST_GROUP_KEY });
      },
    };
  }, [stores, planId]);
}
