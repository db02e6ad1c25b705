import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

export const STOP_NUMBER_SIZE = 24;

type Props = { stopIndex: number; style?: StyleProp<ViewStyle> };

/** The numbered disc that identifies a stop on the timeline and on the route drawing. */
export function StopNumber({ stopIndex, style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.primary }, style]}>
      <AppText variant="label" color="onPrimary" allowFontScaling={false}>
        {stopIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
