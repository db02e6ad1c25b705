import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { HintCard } from './HintCard';

/** The empty state of a list of favourites. */
export function FavouritesHint(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return <HintCard icon="favorite-border" hue={colors.favourite} message={t('common.favouritesHint')} />;
}
