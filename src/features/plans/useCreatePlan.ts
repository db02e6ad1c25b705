import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { getDefaultArea } from '../../lib/guide/guideIndex';
import type { Place } from '../../lib/guide/schema';
import { createEmptyPlan } from '../../lib/plan/createPlan';
import { addStop } from '../../lib/plan/editPlan';
import { useServices } from '../../services/ServicesContext';
import { useEditNewPlan } from '../common/useEditNewPlan';

/** Returns a function that opens the editor on a new plan, empty or with `firstPlace` as its only stop. */
export function useCreatePlan(): (firstPlace?: Place) => void {
  const { t } = useLocalization();
  const { clock } = useServices();
  const guideIndex = useGuideIndex();
  const editNewPlan = useEditNewPlan();
  return (firstPlace) => {
    const plan = createEmptyPlan(
      t('plans.defaultTitle'),
      firstPlace?.areaId ?? getDefaultArea(guideIndex).id,
      clock.getTime(),
    );
    editNewPlan(firstPlace ? addStop(plan, firstPlace, guideIndex) : plan);
  };
}
