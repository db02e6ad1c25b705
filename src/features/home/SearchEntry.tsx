import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { applyOpacity, darkColors } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';

/** How far the button reaches up into the hero. */
export const SEARCH_OVERLAP = 26;

/** A button that looks like a search field and opens Search. */
export function SearchEntry(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <ContentCard
      aria-label={t('home.search')}
      onPress={() => openTab(navigation, { screen: 'Explore', params: { screen: 'Search' } })}
      style={styles.field}
    >
      <Icon name="search" color="primary" />
      <AppText color="textSecondary" style={styles.label}>
        {t('home.search')}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 2 * SEARCH_OVERLAP,
    marginTop: -SEARCH_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: 'visible',
    boxShadow: `0 4px 14px ${applyOpacity(darkColors.background, 0.14)}`,
  },
  label: { flex: 1 },
});
