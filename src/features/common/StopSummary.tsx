import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { LegEndpoint } from '../../lib/plan/legs';
import { resolveStopPlace } from '../../lib/plan/stopPlace';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { GuidePicture } from './GuidePicture';

type Props = PropsWithChildren<{ stop: LegEndpoint }>;

/** A stop's thumbnail and name, marked when the guide no longer lists its place. The children follow the name. */
export function StopSummary({ stop, children }: Props): ReactElement {
  const { t, localize } = useLocalization();
  const guideIndex = useGuideIndex();
  const place = guideIndex.placesById.get(stop.placeId);
  return (
    <View style={styles.row}>
      <GuidePicture photos={place?.photos} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{localize(resolveStopPlace(stop, guideIndex).name)}</AppText>
        {!place && (
          <AppText variant="captionStrong" color="warning">
            {t('common.noLongerListed')}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: spacing.xs },
  thumbnail: { width: 56, height: 56, borderRadius: radii.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
});
