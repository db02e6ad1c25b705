import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { AppText } from '../../../ui/AppText';

type Props = { characterCount: number; maximum: number };

/** Shows a limit without enforcing it: `maxLength` would cut text while an input method is composing. */
export function CharacterCounter({ characterCount, maximum }: Props): ReactElement {
  const { t } = useLocalization();
  const count = `${characterCount}/${maximum}`;
  const isOverLimit = characterCount > maximum;
  return (
    <AppText
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'danger' : 'textSecondary'}
      style={styles.counter}
    >
      {isOverLimit ? `${t('editor.tooLong')} · ${count}` : count}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
