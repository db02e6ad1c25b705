import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { MAX_TITLE_LENGTH } from '../../../lib/plan/schema';
import { countCodePoints } from '../../../lib/text/codePoints';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';
import { AppTextInput } from '../../../ui/AppTextInput';
import { Icon } from '../../../ui/Icon';
import { usePlanEdits } from '../usePlanEdits';
import { usePlanSelector } from '../usePlanSelector';
import { CharacterCounter } from './CharacterCounter';

export function TitleField({ planId }: { planId: string }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const { editPlan } = usePlanEdits(planId);
  const title = usePlanSelector(planId, (plan) => plan.title) ?? '';
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(title.trim());
  const isValid = characterCount > 0 && characterCount <= MAX_TITLE_LENGTH;
  const validColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <View style={[styles.inputRow, { borderColor: isValid ? validColor : colors.danger }]}>
        <AppTextInput
          variant="section"
          label={t('editor.title')}
          placeholder={t('editor.title')}
          value={title}
          onChangeText={(text) => editPlan((plan) => ({ ...plan, title: text.replace(/[\r\n]+/g, ' ') }))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon name="edit" size={18} />
        </View>
      </View>
      {characterCount === 0 ? (
        <AppText variant="captionStrong" color="danger">
          {t('editor.errors.titleMissing')}
        </AppText>
      ) : (
        (isFocused || !isValid) && <CharacterCounter characterCount={characterCount} maximum={MAX_TITLE_LENGTH} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inputRow: { justifyContent: 'center', borderBottomWidth: 1.5 },
  input: { paddingTop: spacing.md, paddingBottom: spacing.md, paddingRight: spacing.xxl },
  icon: { position: 'absolute', right: spacing.xs, pointerEvents: 'none' },
});
