import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { TouchTarget } from '../../ui/TouchTarget';
import { GuidePicture } from './GuidePicture';
import { useAreaName } from './useAreaName';
import { useRowDensity } from './useRowDensity';

type Props = PropsWithChildren<{
  place: Place;
  /** Follows the area name, such as the category or a distance. */
  detail?: string;
  /** A control or icon at the end of the row, outside its pressable part. */
  trailing?: ReactNode;
  onPress: () => void;
}>;

/** A place in a list. The children are drawn under its name and area. */
export function PlaceRow({ place, detail, trailing, onPress, children }: Props): ReactElement {
  const { localize } = useLocalization();
  const density = useRowDensity();
  const subtitle = [useAreaName(place.areaId), detail].filter(Boolean).join(' · ');
  return (
    <ContentCard style={styles.row}>
      <TouchTarget
        onPress={onPress}
        style={[styles.row, styles.target, trailing !== undefined && styles.beforeTrailing]}
      >
        {density !== 'minimal' && (
          <GuidePicture
            photos={place.photos}
            size="thumbnail"
            style={density === 'narrow' ? styles.narrowThumbnail : styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{localize(place.name)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          {children}
        </View>
      </TouchTarget>
      {trailing}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, gap: spacing.md, padding: spacing.sm },
  beforeTrailing: { paddingRight: 0 },
  narrowThumbnail: { width: 56, height: 56, borderRadius: radii.sm },
  thumbnail: { width: 76, height: 76, borderRadius: radii.sm },
  text: { flex: 1, gap: 2 },
});
