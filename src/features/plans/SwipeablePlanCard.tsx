import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Plan } from '../../lib/plan/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { PlanCard } from './PlanCard';
import { useDeletePlan } from './useDeletePlan';

const DELETE_THRESHOLD = 96;

/** A swipe to the left deletes the plan. The card's menu has the same command. */
export function SwipeablePlanCard({ plan }: { plan: Plan }): ReactElement {
  const { colors } = useTheme();
  const deletePlan = useDeletePlan();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteOrClose(): Promise<void> {
    if (!(await deletePlan(plan.id))) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableWillOpen={() => void deleteOrClose()}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.dangerContainer }]}>
          <Icon name="delete-outline" size={28} color="danger" />
        </View>
      )}
    >
      <PlanCard plan={plan} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    borderRadius: radii.md,
  },
});
