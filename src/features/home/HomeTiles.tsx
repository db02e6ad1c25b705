import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { CATEGORIES } from '../../lib/guide/schema';
import { openItineraryList, openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { CATEGORY_ICONS } from '../common/icons';

type Tile = { label: string; icon: IconName; hue: string; onPress: () => void };

/** The ten place categories, then events and day routes. */
export function HomeTiles(): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const tiles: Tile[] = [
    ...CATEGORIES.map((category) => ({
      label: t(`categories.${category}`),
      icon: CATEGORY_ICONS[category],
      hue: hues[category],
      onPress: () =>
        openTab(navigation, { screen: 'Explore', params: { screen: 'CategoryList', params: { category } } }),
    })),
    {
      label: t('home.eventsTile'),
      icon: 'event',
      hue: hues.events,
      onPress: () => openTab(navigation, { screen: 'Events' }),
    },
    { label: t('home.dayRoutes'), icon: 'route', hue: hues.routes, onPress: () => openItineraryList(navigation) },
  ];
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, hue, onPress }) => (
        <TouchTarget key={icon} aria-label={label} onPress={onPress} style={[styles.tile, { width: '25%' }]}>
          <View style={[styles.iconFrame, { backgroundColor: applyOpacity(hue, 0.13) }]}>
            <Icon name={icon} size={28} hue={hue} />
          </View>
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  tile: { alignItems: 'center', gap: 6 },
  iconFrame: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  label: { maxWidth: '100%', textAlign: 'center' },
});
