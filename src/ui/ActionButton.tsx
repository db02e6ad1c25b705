import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type Variant = 'filled' | 'tonal' | 'text' | 'danger';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.withBackground, { backgroundColor: colors[background] }],
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    padding: spacing.sm,
  },
  withBackground: { minHeight: 52, paddingHorizontal: spacing.lg, borderRadius: radii.md },
  // A busy button is disabled, but its label still has to be read.
  busy: { opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
