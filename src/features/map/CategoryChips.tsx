import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { CATEGORIES, type Category } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { ToggleChip } from '../../ui/ToggleChip';
import { CategoryChip } from '../common/CategoryChip';

/** How much of the previous chip stays visible beside the selected one. */
const SCROLL_MARGIN = 88;

type Props = { selectedCategory: Category | undefined; onSelect: (category: Category | undefined) => void };

/** The filter over the top of the map. It scrolls to the selected chip, which another screen may have chosen. */
export function CategoryChips({ selectedCategory, onSelect }: Props): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Category, number>>>({});
  const selectedOffset = (selectedCategory && chipOffsets[selectedCategory]) ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { top: insets.top + spacing.xs, left: insets.left, right: insets.right }]}
      contentContainerStyle={styles.content}
    >
      <ToggleChip
        label={t('map.all')}
        isSelected={selectedCategory === undefined}
        onPress={() => onSelect(undefined)}
      />
      {CATEGORIES.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: nativeEvent.layout.x }))
          }
        >
          <CategoryChip
            category={category}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category === selectedCategory ? undefined : category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
