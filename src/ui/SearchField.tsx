import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../i18n/LocalizationProvider';
import { spacing } from '../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { ContentCard } from './ContentCard';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = { label: string; query: string; onChange: (query: string) => void; autoFocus?: boolean };

export function SearchField({ label, query, onChange, autoFocus }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <ContentCard style={styles.field}>
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" color="textSecondary" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  input: { flex: 1 },
});
