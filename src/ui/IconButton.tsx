import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a dark disc behind the icon, for use over a picture. */
  isOverPicture?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isOverPicture = false,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchTarget aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.centered}>
      <View style={[styles.centered, styles.disc, isOverPicture && { backgroundColor: colors.scrim }]}>
        <Icon name={icon} size={24} color={isOverPicture ? 'onScrim' : color} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 42, height: 42, borderRadius: radii.pill },
});
