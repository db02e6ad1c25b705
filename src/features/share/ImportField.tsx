import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { AppTextInput } from '../../ui/AppTextInput';
import { IconButton } from '../../ui/IconButton';
import { IconLabel } from '../../ui/IconLabel';
import type { ImportForm } from './useImportForm';

/** Fixed, so that a long message scrolls inside the field and the field fits above a small phone's keyboard. */
const INPUT_HEIGHT = 132;

export function ImportField({ form: { text, errorKey, changeText } }: { form: ImportForm }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {t('planImport.field')}
      </AppText>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: errorKey ? colors.danger : colors.outline },
        ]}
      >
        <AppTextInput
          label={t('planImport.field')}
          placeholder={t('planImport.placeholder')}
          value={text}
          onChangeText={changeText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="cancel"
            color="textSecondary"
            label={t('planImport.clear')}
            onPress={() => changeText('')}
          />
        )}
      </View>
      {errorKey && <IconLabel icon="error" variant="captionStrong" color="danger" label={t(errorKey)} />}
      {errorKey === 'sharedPlan.unreadable' && (
        <AppText variant="caption" color="textSecondary">
          {t('sharedPlan.unreadableHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'flex-start', borderWidth: 1, borderRadius: radii.md },
  input: {
    flex: 1,
    height: INPUT_HEIGHT,
    marginHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
