import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Category } from '../../lib/guide/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { ToggleChip } from '../../ui/ToggleChip';
import { CATEGORY_ICONS } from './icons';

type Props = { category: Category; isSelected?: boolean; onPress: () => void };

export function CategoryChip({ category, isSelected, onPress }: Props): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  return (
    <ToggleChip
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      hue={hues[category]}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
