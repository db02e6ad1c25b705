import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useAppStore } from '../../../hooks/useAppStore';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { recalculateLegs } from '../../../lib/plan/editPlan';
import type { PlanContent } from '../../../lib/plan/schema';
import { contentColumn, spacing } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { EmptyStateView } from '../../../ui/EmptyStateView';
import { NoticeBanner } from '../../../ui/NoticeBanner';
import { RouteSummaryCard } from '../../common/RouteSummaryCard';
import { usePlanEdits } from '../usePlanEdits';
import { EditorTimeline } from './EditorTimeline';
import { PlanFieldChips } from './PlanFieldChips';
import { TitleField } from './TitleField';
import { useRevealAppendedStop } from './useRevealAppendedStop';

/** Leaves room for a note's counter between the caret and the keyboard. */
const KEYBOARD_GAP = 72;
const MIN_REORDERABLE_STOP_COUNT = 3;

type Props = { planId: string; plan: PlanContent; onBestOrder: () => void };

export function EditorBody({ planId, plan, onBestOrder }: Props): ReactElement {
  const { t } = useLocalization();
  const { editPlanWithUndo } = usePlanEdits(planId);
  const hasWriteFailed = useAppStore('drafts', (state) => state.hasWriteFailed && planId in state.draftsById);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const revealAppendedStop = useRevealAppendedStop(plan.stops, scrollRef);
  const stopCount = plan.stops.length;

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      onContentSizeChange={revealAppendedStop}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      {hasWriteFailed && <NoticeBanner tone="danger" message={t('editor.draftNotStored')} />}
      <TitleField planId={planId} />
      <PlanFieldChips planId={planId} plan={plan} />
      {stopCount === 0 ? (
        <EmptyStateView icon="add-location-alt" title={t('editor.noStops')} message={t('editor.noStopsHint')} />
      ) : (
        <>
          <RouteSummaryCard plan={plan}>
            {stopCount >= MIN_REORDERABLE_STOP_COUNT && (
              <ActionButton variant="text" icon="auto-awesome" label={t('bestOrder.title')} onPress={onBestOrder} />
            )}
          </RouteSummaryCard>
          <EditorTimeline planId={planId} plan={plan} scrollRef={scrollRef} />
        </>
      )}
      {stopCount > 1 && (
        <ActionButton
          variant="text"
          icon="refresh"
          label={t('editor.recalculate')}
          onPress={() => editPlanWithUndo(recalculateLegs, { messageKey: 'editor.recalculated' })}
        />
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
