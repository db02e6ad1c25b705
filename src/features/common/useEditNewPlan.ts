import { useAppStore } from '../../hooks/useAppStore';
import type { Plan } from '../../lib/plan/schema';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/** Returns a function that opens `plan` in the editor as an unsaved draft. */
export function useEditNewPlan(): (plan: Plan) => void {
  const navigation = useRootNavigation();
  const putDraft = useAppStore('drafts', (state) => state.putDraft);
  return (plan) => {
    // The screen loses focus on the first tap of a double tap.
    if (!navigation.isFocused()) return;
    putDraft(plan);
    navigation.push('PlanEditor', { planId: plan.id });
  };
}
