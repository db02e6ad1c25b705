import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { MissingPlanView } from '../features/plans/MissingPlanView';
import { StopCandidateList } from '../features/plans/StopCandidateList';
import { usePlanEdits } from '../features/plans/usePlanEdits';
import { usePlanSelector } from '../features/plans/usePlanSelector';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import { getDefaultArea } from '../lib/guide/guideIndex';
import type { Place } from '../lib/guide/schema';
import { addStop } from '../lib/plan/editPlan';
import type { RootScreenProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';

export function AddStopScreen({ route, navigation }: RootScreenProps<'AddStop'>): ReactElement {
  const { planId } = route.params;
  const { t, localize } = useLocalization();
  const guideIndex = useGuideIndex();
  const plan = usePlanSelector(planId, (currentPlan) => currentPlan);
  const { editPlanWithUndo } = usePlanEdits(planId);
  if (!plan) return <MissingPlanView />;

  function addPlace(place: Place): void {
    // The screen loses focus on the first tap of a double tap.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.goBack();
    editPlanWithUndo((currentPlan) => addStop(currentPlan, place, guideIndex), {
      messageKey: 'addStop.added',
      values: { name: localize(place.name) },
    });
  }

  const origin =
    plan.stops.at(-1)?.placeSnapshot ?? guideIndex.areasById.get(plan.startAreaId) ?? getDefaultArea(guideIndex);
  return (
    <ScreenLayout hasBackButton title={t('addStop.title')}>
      <StopCandidateList origin={origin} plannedPlaceIds={plan.stops.map((stop) => stop.placeId)} onSelect={addPlace} />
    </ScreenLayout>
  );
}
