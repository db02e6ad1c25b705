import { useLocalization } from '../../i18n/LocalizationProvider';
import { createPlan } from '../../lib/plan/createPlan';
import { MAX_TITLE_LENGTH, type Plan } from '../../lib/plan/schema';
import { countCodePoints } from '../../lib/text/codePoints';
import { useServices } from '../../services/ServicesContext';
import type { MenuItem } from '../../ui/MenuSheet';
import { useEditNewPlan } from '../common/useEditNewPlan';
import { useDeletePlan } from './useDeletePlan';

/** Returns the Duplicate and Delete commands. A duplicate opens in the editor as a new draft. */
export function usePlanMenuItems(plan: Plan, onDeleted?: () => void): MenuItem[] {
  const { t } = useLocalization();
  const { clock } = useServices();
  const editNewPlan = useEditNewPlan();
  const deletePlan = useDeletePlan();

  function duplicatePlan(): void {
    const copyTitle = t('plans.copyTitle', { title: plan.title.trim() });
    const title = countCodePoints(copyTitle) <= MAX_TITLE_LENGTH ? copyTitle : plan.title;
    editNewPlan(createPlan({ ...plan, title }, clock.getTime()));
  }

  async function deleteAndNotify(): Promise<void> {
    if (await deletePlan(plan.id)) onDeleted?.();
  }

  return [
    { label: t('plans.duplicate'), icon: 'content-copy', onPress: duplicatePlan },
    { label: t('plans.delete'), icon: 'delete-outline', isDestructive: true, onPress: () => void deleteAndNotify() },
  ];
}
