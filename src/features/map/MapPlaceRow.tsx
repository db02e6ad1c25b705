import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { PlaceRow } from '../common/PlaceRow';
import { CategoryLabel } from './CategoryLabel';

type Props = { place: Place; distance: string; onPress: () => void };

export function MapPlaceRow({ place, distance, onPress }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <PlaceRow place={place} detail={distance} onPress={onPress}>
        <CategoryLabel category={place.category} />
      </PlaceRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
