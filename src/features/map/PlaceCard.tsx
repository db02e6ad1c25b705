import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { radii, spacing } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconButton } from '../../ui/IconButton';
import { DirectionsButton } from '../common/DirectionsButton';
import { GuidePicture } from '../common/GuidePicture';
import { useAreaName } from '../common/useAreaName';
import { useRowDensity } from '../common/useRowDensity';
import { CategoryLabel } from './CategoryLabel';

type Props = { place: Place; distance: string | undefined; onOpen: () => void; onClose: () => void };

/** The selected place. */
export function PlaceCard({ place, distance, onOpen, onClose }: Props): ReactElement {
  const { t, localize } = useLocalization();
  const hasThumbnail = useRowDensity() !== 'minimal';
  const subtitle = [useAreaName(place.areaId), distance].filter(Boolean).join(' · ');
  return (
    <ContentCard aria-live="polite" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.content}>
          {hasThumbnail && <GuidePicture photos={place.photos} size="thumbnail" style={styles.picture} />}
          <View style={styles.text}>
            <CategoryLabel category={place.category} />
            <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.5}>
              {localize(place.name)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={styles.close}>
          <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      <View style={styles.actions}>
        <DirectionsButton placeId={place.id} destination={place} variant="tonal" style={styles.action} />
        <ActionButton label={t('map.details')} onPress={onOpen} style={styles.action} />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, marginTop: spacing.md },
  summary: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 76, height: 76, borderRadius: radii.sm },
  text: { flex: 1, gap: 2 },
  close: { margin: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
