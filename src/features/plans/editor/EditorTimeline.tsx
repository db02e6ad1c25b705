import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { useGuideIndex } from '../../../hooks/useGuideIndex';
import { findPlanChecks } from '../../../lib/checks/planChecks';
import { computeReturnTrip } from '../../../lib/checks/returnTrip';
import { findSunset } from '../../../lib/checks/sunset';
import { moveStop } from '../../../lib/plan/editPlan';
import { isBoatLeg } from '../../../lib/plan/legs';
import type { PlanContent } from '../../../lib/plan/schema';
import { computeTimeline } from '../../../lib/plan/timeline';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { DepartureRow } from '../../common/DepartureRow';
import { ReturnTripRow } from '../../common/ReturnTripRow';
import { usePlanEdits } from '../usePlanEdits';
import { EditorStopRow, type EditorStopRowProps } from './EditorStopRow';
import { SunsetRow } from './SunsetRow';

type Props = { planId: string; plan: PlanContent; scrollRef: AnimatedRef<KeyboardAwareScrollViewRef> };

const getRowKey = (row: EditorStopRowProps): string => row.stop.id;
const renderRow = ({ item }: SortableGridRenderItemInfo<EditorStopRowProps>): ReactElement => (
  <EditorStopRow {...item} />
);

export function EditorTimeline({ planId, plan, scrollRef }: Props): ReactElement {
  const guideIndex = useGuideIndex();
  const { editPlan } = usePlanEdits(planId);
  const { visits } = computeTimeline(plan);
  const checks = findPlanChecks(plan, guideIndex);
  const sunset = findSunset(plan, guideIndex);
  const returnTrip = computeReturnTrip(plan, guideIndex);
  const isSunsetAfterReturn =
    sunset && returnTrip && returnTrip.kind !== 'unknown' && sunset.sunsetMinutes > returnTrip.arrivalMinutes;

  const rows = plan.stops.map((stop, index): EditorStopRowProps => {
    const origin = plan.stops[index - 1];
    return {
      planId,
      stop,
      index,
      isLast: index === plan.stops.length - 1,
      arrivalMinutes: visits[index]!.arrivalMinutes,
      mode: plan.mode,
      isByBoat: origin !== undefined && isBoatLeg(origin, stop),
      checks: checks.filter((check) => check.stopId === stop.id),
      sunsetMinutes:
        sunset?.precedingStopCount === index + 1 && !isSunsetAfterReturn ? sunset.sunsetMinutes : undefined,
    };
  });

  function dropStop(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    void impactAsync(ImpactFeedbackStyle.Medium);
    editPlan((currentPlan) => moveStop(currentPlan, fromIndex, toIndex, guideIndex));
  }

  return (
    <View>
      {sunset?.precedingStopCount === 0 && <SunsetRow sunsetMinutes={sunset.sunsetMinutes} />}
      <DepartureRow plan={plan} />
      <Sortable.Grid
        columns={1}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        customHandle
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        // The default of 5 pt cancels a quick drag, which moves further in the frame before it activates.
        dragActivationFailOffset={MIN_TOUCH_SIZE}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.02}
        onDragEnd={({ fromIndex, toIndex }) => dropStop(fromIndex, toIndex)}
      />
      <ReturnTripRow plan={plan} />
      {isSunsetAfterReturn && <SunsetRow sunsetMinutes={sunset.sunsetMinutes} />}
    </View>
  );
}
