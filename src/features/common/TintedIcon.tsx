import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../theme/palettes';
import { Icon, type IconName } from '../../ui/Icon';

export const TINT_OPACITY = 0.13;

type Props = { icon: IconName; hue: string; size?: number };

/** A decorative icon on a rounded square of its own hue. */
export function TintedIcon({ icon, hue, size = 44 }: Props): ReactElement {
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: applyOpacity(hue, TINT_OPACITY),
  };
  return (
    <View style={[styles.frame, frameStyle]}>
      <Icon name={icon} size={size / 2} hue={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
