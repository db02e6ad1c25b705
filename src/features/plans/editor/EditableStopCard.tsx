import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useGuideIndex } from '../../../hooks/useGuideIndex';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { MAX_VISIT_MINUTES, MIN_VISIT_MINUTES } from '../../../lib/guide/schema';
import { updateStop } from '../../../lib/plan/editPlan';
import { type PlanStop, VISIT_STEP_MINUTES } from '../../../lib/plan/schema';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { ContentCard } from '../../../ui/ContentCard';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Stepper } from '../../../ui/Stepper';
import { TouchTarget } from '../../../ui/TouchTarget';
import { StopSummary } from '../../common/StopSummary';
import { useRowDensity } from '../../common/useRowDensity';
import { usePlanEdits } from '../usePlanEdits';
import { usePlanSelector } from '../usePlanSelector';
import { NoteField } from './NoteField';
import { StopMenuSheet } from './StopMenuSheet';

type Props = { planId: string; stop: PlanStop; stopName: string; index: number; isLast: boolean };

export function EditableStopCard({ planId, stop, stopName, index, isLast }: Props): ReactElement {
  const { t, formatDuration } = useLocalization();
  const navigation = useRootNavigation();
  const density = useRowDensity();
  const isListed = useGuideIndex().placesById.has(stop.placeId);
  const { editPlan } = usePlanEdits(planId);
  const hasNote = usePlanSelector(planId, (plan) => plan.stops.some(({ id, note }) => id === stop.id && note !== ''));
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The number tells apart the controls of a place that is visited twice.
  const labelValues = { number: index + 1, name: stopName };
  const isNoteShown = hasNote || isEditingNote;
  const startNote = (): void => setIsEditingNote(true);
  const summary = <StopSummary stop={stop} isThumbnailHidden={density !== 'regular'} />;
  // Screen reader users reorder with the stop's menu.
  const dragHandle = (
    <Sortable.Handle>
      <View aria-hidden testID={`drag-handle-${index + 1}`} style={styles.handle}>
        <Icon name="drag-indicator" size={24} color="outline" />
      </View>
    </Sortable.Handle>
  );

  return (
    <ContentCard>
      <View style={styles.header}>
        {isListed ? (
          <TouchTarget
            onPress={() => navigation.navigate('PlaceDetail', { placeId: stop.placeId })}
            style={styles.summary}
          >
            {summary}
          </TouchTarget>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {density !== 'minimal' && dragHandle}
      </View>
      <View style={styles.controls}>
        <View style={density === 'minimal' ? styles.fullWidthStepper : styles.stepper}>
          <Stepper
            value={stop.visitMinutes}
            valueLabel={formatDuration(stop.visitMinutes)}
            minimum={MIN_VISIT_MINUTES}
            maximum={MAX_VISIT_MINUTES}
            step={VISIT_STEP_MINUTES}
            decrementLabel={t('editor.shortenVisit', labelValues)}
            incrementLabel={t('editor.lengthenVisit', labelValues)}
            onChange={(visitMinutes) => editPlan((plan) => updateStop(plan, stop.id, { visitMinutes }))}
          />
        </View>
        <View style={[styles.buttons, density === 'regular' && styles.twoButtonWidth]}>
          {!isNoteShown && density !== 'narrow' && (
            <IconButton
              icon="edit-note"
              color="textSecondary"
              label={t('editor.addNote', labelValues)}
              onPress={startNote}
            />
          )}
          <IconButton
            icon="more-horiz"
            color="textSecondary"
            label={t('editor.stopOptions', labelValues)}
            onPress={() => setIsMenuOpen(true)}
          />
          {density === 'minimal' && dragHandle}
        </View>
      </View>
      {isNoteShown && (
        <NoteField
          planId={planId}
          stopId={stop.id}
          label={t('editor.note', labelValues)}
          isEditing={isEditingNote}
          onEditingChange={setIsEditingNote}
        />
      )}
      {isMenuOpen && (
        <StopMenuSheet
          planId={planId}
          stopId={stop.id}
          stopName={stopName}
          index={index}
          isLast={isLast}
          onAddNote={isNoteShown ? undefined : startNote}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, justifyContent: 'center', padding: spacing.sm, paddingRight: 0 },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingBottom: spacing.sm,
  },
  stepper: { flex: 1, maxWidth: 200 },
  fullWidthStepper: { width: '100%', paddingRight: spacing.sm },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginLeft: 'auto' },
  twoButtonWidth: { width: 2 * MIN_TOUCH_SIZE },
});
