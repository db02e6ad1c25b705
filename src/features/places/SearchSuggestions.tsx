import { type ReactElement, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CATEGORIES, type Category } from '../../lib/guide/schema';
import { findAreasWithPlaces } from '../../lib/places/filterPlaces';
import { sortByName } from '../../lib/places/sortByName';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { SectionHeading } from '../../ui/SectionHeading';
import { ToggleChip } from '../../ui/ToggleChip';
import { CATEGORY_ICONS } from '../common/icons';

type Props = { onSelectCategory: (category: Category) => void; onSelectQuery: (query: string) => void };

/** Ways into the guide that need no typing. */
export function SearchSuggestions({ onSelectCategory, onSelectQuery }: Props): ReactElement {
  const { hues } = useTheme();
  const { t, localize, language } = useLocalization();
  const { guide } = useGuideIndex();
  const areas = useMemo(() => sortByName(findAreasWithPlaces(guide.areas, guide.places), language), [guide, language]);
  return (
    <View style={styles.sections}>
      <SectionHeading title={t('placeSearch.byCategory')} />
      <View style={styles.chips}>
        {CATEGORIES.map((category) => (
          <ToggleChip
            key={category}
            icon={CATEGORY_ICONS[category]}
            hue={hues[category]}
            label={t(`categories.${category}`)}
            onPress={() => {
              Keyboard.dismiss();
              onSelectCategory(category);
            }}
          />
        ))}
      </View>
      <SectionHeading title={t('placeSearch.byArea')} />
      <View style={styles.chips}>
        {areas.map((area) => (
          <ToggleChip
            key={area.id}
            label={localize(area.name)}
            onPress={() => {
              Keyboard.dismiss();
              onSelectQuery(localize(area.name));
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
