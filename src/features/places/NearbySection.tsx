import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { findNearbyPlaces } from '../../lib/places/findNearbyPlaces';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { SectionHeading } from '../../ui/SectionHeading';
import { PlaceRow } from '../common/PlaceRow';
import { usePushPlaceDetail } from '../common/usePushPlaceDetail';
import { FavouriteButton } from './FavouriteButton';

/** A shorter distance is within the error of the positions, and places on one site share theirs. */
const MIN_SHOWN_METERS = 20;

export function NearbySection({ origin }: { origin: Place }): ReactElement | null {
  const { t, formatDistance } = useLocalization();
  const { guide } = useGuideIndex();
  const pushPlaceDetail = usePushPlaceDetail();
  const nearbyPlaces = useMemo(() => findNearbyPlaces(origin, guide.places), [origin, guide]);
  if (nearbyPlaces.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('place.nearby')} />
      <View style={styles.list}>
        {nearbyPlaces.map(({ place, meters }) => (
          <PlaceRow
            key={place.id}
            place={place}
            detail={t(`category.${place.category}`)}
            trailing={<FavouriteButton place={place} />}
            onPress={() => pushPlaceDetail(place.id)}
          >
            <IconLabel
              icon={place.isBoatOnly ? 'directions-boat' : 'near-me'}
              label={meters < MIN_SHOWN_METERS ? t('place.closeBy') : formatDistance(meters)}
            />
          </PlaceRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
