import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** A category hue for the icon, and for the chip when selected. */
  hue?: string;
  /** Shows an arrow, for a chip that opens a list of options. */
  hasOptions?: boolean;
  accessibilityLabel?: string;
};

export function ToggleChip({
  label,
  onPress,
  isSelected = false,
  icon,
  hue,
  hasOptions = false,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const selectedColor = hue ?? colors.primary;
  const chipColors = isSelected
    ? { backgroundColor: selectedColor, borderColor: selectedColor }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <TouchTarget aria-label={accessibilityLabel} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chipColors]}>
        {icon && <Icon name={icon} size={18} color={foreground} hue={isSelected ? undefined : hue} />}
        <AppText variant="bodyStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {hasOptions && <Icon name="expand-more" size={18} color={foreground} />}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
