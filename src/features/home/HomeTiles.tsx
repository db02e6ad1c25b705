import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { CATEGORIES } from '../../lib/guide/schema';
import { openItineraryList, openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { CATEGORY_ICONS } from '../common/icons';
import { type Tile, TileGrid } from './TileGrid';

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
      label: t('tabs.events'),
      icon: 'event',
      hue: hues.events,
      onPress: () => openTab(navigation, { screen: 'Events' }),
    },
    { label: t('home.dayRoutes'), icon: 'route', hue: hues.routes, onPress: () => openItineraryList(navigation) },
  ];
  return <TileGrid tiles={tiles} />;
}
