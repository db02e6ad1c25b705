import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from '../../lib/geo/coordinates';
import type { TravelMode } from '../../lib/guide/schema';
import type { LocalizedText } from '../../lib/text/localizedText';

export function DirectionsButton(_props: {
  placeId: string;
  destination: Coordinates & { name: LocalizedText };
  mode?: TravelMode;
  variant?: 'filled' | 'tonal';
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  return null;
}
