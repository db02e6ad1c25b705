import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { LegEndpoint } from '../../lib/plan/legs';
import { radii } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { GuidePicture } from './GuidePicture';
import { useRowDensity } from './useRowDensity';
import { useStopName } from './useStopName';

type Props = PropsWithChildren<{ stop: LegEndpoint; isThumbnailHidden?: boolean }>;

/** A stop's thumbnail and name, marked when the guide no longer lists its place. The children follow the name. */
export function StopSummary({ stop, isThumbnailHidden = false, children }: Props): ReactElement {
  const { t } = useLocalization();
  const getStopName = useStopName();
  const place = useGuideIndex().placesById.get(stop.placeId);
  const hasThumbnail = useRowDensity() !== 'minimal' && !isThumbnailHidden;
  return (
    <View style={styles.row}>
      {hasThumbnail && <GuidePicture photos={place?.photos} size="thumbnail" style={styles.thumbnail} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{getStopName(stop)}</AppText>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.sm },
  text: { flex: 1, gap: 2 },
});
