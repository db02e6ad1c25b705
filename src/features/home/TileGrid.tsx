import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { TintedIcon } from '../common/TintedIcon';

/** The divisors of twelve, so that every row is full. */
const COLUMN_COUNTS = [6, 4, 3, 2];
const MIN_TILE_WIDTH = 72;
const LABEL_GAP = spacing.xs;
const GRID_MARGIN = spacing.sm;

export type Tile = { label: string; icon: IconName; hue: string; onPress: () => void };

/** Uses the most columns at which no label breaks inside a word, at any text size. */
export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [longestWordWidth, setLongestWordWidth] = useState(0);
  const gridWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * GRID_MARGIN;
  const minTileWidth = Math.max(MIN_TILE_WIDTH, longestWordWidth + LABEL_GAP);
  const columnCount = COLUMN_COUNTS.find((count) => gridWidth / count >= minTileWidth) ?? 1;
  const isList = columnCount === 1;

  return (
    <View style={styles.grid}>
      {/* One word per line makes this invisible text as wide as the longest word. */}
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setLongestWordWidth(nativeEvent.layout.width)}
        style={styles.measuredWords}
      >
        <AppText variant="captionStrong">{tiles.flatMap(({ label }) => label.split(' ')).join('\n')}</AppText>
      </View>
      {tiles.map(({ label, icon, hue, onPress }) => (
        <TouchTarget
          key={icon}
          aria-label={label}
          onPress={onPress}
          style={isList ? styles.listTile : [styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <TintedIcon icon={icon} hue={hue} size={56} />
          <AppText variant="captionStrong" style={isList ? styles.listLabel : styles.label}>
            {label}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: GRID_MARGIN - spacing.lg,
  },
  measuredWords: { position: 'absolute', bottom: 0, opacity: 0, pointerEvents: 'none' },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6 },
  label: { maxWidth: '100%', textAlign: 'center' },
  listTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GRID_MARGIN,
  },
  listLabel: { flex: 1 },
});
