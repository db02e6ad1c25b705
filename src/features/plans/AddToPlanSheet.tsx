import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { MAX_STOP_COUNT, type Place } from '../../lib/guide/schema';
import { addStop, isPlanFull } from '../../lib/plan/editPlan';
import type { Plan } from '../../lib/plan/schema';
import { sortPlansByUpdate } from '../../lib/plan/sortPlans';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';
import { formatPlanTitle } from './formatPlanTitle';
import { useCreatePlan } from './useCreatePlan';

type Props = { place: Place; onClose: () => void };

/** Adds `place` to a saved plan at once, or to the plan's draft when it has unsaved changes. */
export function AddToPlanSheet({ place, onClose }: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useRootNavigation();
  const stores = useStores();
  const guideIndex = useGuideIndex();
  const plansById = useAppStore('plans', (state) => state.plansById);
  const draftsById = useAppStore('drafts', (state) => state.draftsById);
  const createNewPlan = useCreatePlan();

  async function addToPlan(plan: Plan): Promise<void> {
    const { showToast } = stores.toasts.getState();
    const extendedPlan = addStop(plan, place, guideIndex);
    try {
      if (draftsById[plan.id]) stores.drafts.getState().putDraft(extendedPlan);
      else await stores.plans.getState().savePlan(extendedPlan);
    } catch {
      showToast({ messageKey: 'plans.addFailed', isError: true });
      return;
    }
    showToast({
      messageKey: 'plans.addedTo',
      values: { title: formatPlanTitle(plan.title, t) },
      action: { labelKey: 'plans.open', onPress: () => navigation.push('PlanEditor', { planId: plan.id }) },
      groupKey: 'add-to-plan',
    });
  }

  function describePlan(plan: Plan): string {
    if (isPlanFull(plan)) return t('plans.full', { maximum: MAX_STOP_COUNT });
    const parts = [
      plan.date && formatDate(plan.date, 'weekdayShort'),
      t('timeline.stopCount', { count: plan.stops.length }),
      draftsById[plan.id] && t('plans.unsaved'),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  const planItems = sortPlansByUpdate({ ...plansById, ...draftsById }).map((plan): MenuItem => ({
    label: formatPlanTitle(plan.title, t),
    description: describePlan(plan),
    icon: 'route',
    isDisabled: isPlanFull(plan),
    onPress: () => void addToPlan(plan),
  }));
  const newPlanItem: MenuItem = { label: t('plans.newPlan'), icon: 'add', onPress: () => createNewPlan(place) };
  return <MenuSheet title={t('plans.addToPlan')} items={[newPlanItem, ...planItems]} onClose={onClose} />;
}
