import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentMinute } from '../../hooks/useClock';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { computePlanDay, findTodayPlanDays, isRecentPlan, type PlanDay } from '../../lib/today/planDay';

/** Returns today's saved plans at the current minute, the most relevant first. */
export function useTodayPlanDays(): PlanDay[] {
  const now = useCurrentMinute();
  const guideIndex = useGuideIndex();
  const plansById = useAppStore('plans', (state) => state.plansById);
  const logsByPlanId = useAppStore('delays', (state) => state.logsByPlanId);
  return findTodayPlanDays(Object.values(plansById), logsByPlanId, now, guideIndex);
}

/** Returns the saved plan at the current minute, or undefined once it is deleted or moved to another date. */
export function usePlanDay(planId: string): PlanDay | undefined {
  const now = useCurrentMinute();
  const guideIndex = useGuideIndex();
  const plan = useAppStore('plans', (state) => state.plansById[planId]);
  const log = useAppStore('delays', (state) => state.logsByPlanId[planId]);
  return plan && isRecentPlan(plan, now) ? computePlanDay(plan, log, now, guideIndex) : undefined;
}
