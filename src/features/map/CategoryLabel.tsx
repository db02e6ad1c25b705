import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Category } from '../../lib/guide/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { CATEGORY_ICONS } from '../common/icons';

/** The category's name, with the icon and hue of its pins. */
export function CategoryLabel({ category }: { category: Category }): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <Icon name={CATEGORY_ICONS[category]} size={16} hue={hues[category]} />
      <AppText variant="captionStrong" style={[styles.name, { color: hues[category] }]}>
        {t(`category.${category}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
