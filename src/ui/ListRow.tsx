import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type Props = Pick<ComponentProps<typeof TouchTarget>, 'role' | 'aria-checked' | 'disabled'> & {
  label: string;
  description?: string;
  icon?: IconName;
  /** Decoration at the end of the row, such as a chevron or a check mark. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
};

/** A pressable row of a menu, sheet or settings card. */
export function ListRow({
  label,
  description,
  icon,
  trailing,
  isDestructive = false,
  ...targetProps
}: Props): ReactElement {
  // The description of a disabled row says why, so it is the one part that keeps its contrast.
  const disabledStyle = targetProps.disabled && styles.disabled;
  return (
    <TouchTarget {...targetProps} aria-label={description ? `${label}, ${description}` : label} style={styles.row}>
      {icon && (
        <View style={disabledStyle}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} style={disabledStyle}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    opacity: 1,
  },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
});
