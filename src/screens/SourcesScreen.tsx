import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceList } from '../features/settings/SourceList';
import { useLocalization } from '../i18n/LocalizationProvider';
import { contentColumn, spacing } from '../theme/tokens';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SearchField } from '../ui/SearchField';

export function SourcesScreen(): ReactElement {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <ScreenLayout title={t('credits.title')} hasBackButton>
      <View style={styles.search}>
        <SearchField label={t('credits.search')} query={query} onChange={setQuery} />
      </View>
      <SourceList query={deferredQuery} onClearQuery={() => setQuery('')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
