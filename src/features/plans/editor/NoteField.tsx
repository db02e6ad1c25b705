import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { updateStop } from '../../../lib/plan/editPlan';
import { MAX_NOTE_LENGTH } from '../../../lib/plan/schema';
import { countCodePoints } from '../../../lib/text/codePoints';
import { useTheme } from '../../../theme/ThemeProvider';
import { radii, spacing } from '../../../theme/tokens';
import { AppTextInput } from '../../../ui/AppTextInput';
import { usePlanEdits } from '../usePlanEdits';
import { usePlanSelector } from '../usePlanSelector';
import { CharacterCounter } from './CharacterCounter';

type Props = {
  planId: string;
  stopId: string;
  label: string;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
};

/** Reads its text from the store, so that a keystroke re-renders nothing else. */
export function NoteField({ planId, stopId, label, isEditing, onEditingChange }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const { editPlan } = usePlanEdits(planId);
  const note = usePlanSelector(planId, (plan) => plan.stops.find((stop) => stop.id === stopId)?.note) ?? '';
  const characterCount = countCodePoints(note);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  const validColor = isEditing ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <AppTextInput
        label={label}
        placeholder={t('editor.notePlaceholder')}
        value={note}
        onChangeText={(text) => editPlan((plan) => updateStop(plan, stopId, { note: text }))}
        onFocus={() => onEditingChange(true)}
        onBlur={() => onEditingChange(false)}
        autoFocus={isEditing}
        multiline
        scrollEnabled={false}
        style={[styles.input, { borderColor: isTooLong ? colors.danger : validColor }]}
      />
      {(isEditing || isTooLong) && <CharacterCounter characterCount={characterCount} maximum={MAX_NOTE_LENGTH} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  input: {
    paddingHorizontal: spacing.md,
    paddingTop: 14,
    paddingBottom: 14,
    borderWidth: 1,
    borderRadius: radii.sm,
    textAlignVertical: 'top',
  },
});
