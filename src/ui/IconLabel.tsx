import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { spacing, type TextVariant } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; variant?: TextVariant; color?: ColorName };

/** A short fact with a small icon before it. */
export function IconLabel({ icon, label, variant = 'caption', color = 'textSecondary' }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
