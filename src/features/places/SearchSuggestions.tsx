import { type ReactElement, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CATEGORIES, type Category } from '../../lib/guide/schema';
import { findAreasWithPlaces } from '../../lib/places/filterPlaces';
import { sortByName } from '../../lib/places/sortByName';
import { spacing } from '../../theme/tokens';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { ToggleChip } from '../../ui/ToggleChip';
import { CategoryChip } from '../common/CategoryChip';

type Props = { onSelectCategory: (category: Category) => void; onSelectQuery: (query: string) => void };

/** Categories and areas to browse while the query is blank. */
export function SearchSuggestions({ onSelectCategory, onSelectQuery }: Props): ReactElement {
  const { t, localize, language } = useLocalization();
  const { guide } = useGuideIndex();
  const areas = useMemo(() => sortByName(findAreasWithPlaces(guide.areas, guide.places), language), [guide, language]);
  return (
    <View style={styles.sections}>
      <SectionHeading title={t('placeSearch.byCategory')} />
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            onPress={() => {
              Keyboard.dismiss();
              onSelectCategory(category);
            }}
          />
        ))}
      </ChipGroup>
      <SectionHeading title={t('placeSearch.byArea')} />
      <ChipGroup>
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
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, paddingTop: spacing.sm },
});
