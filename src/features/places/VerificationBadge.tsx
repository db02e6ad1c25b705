import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

type Props = { isVerified: boolean; label: string };

/** Filled with a seal when verified and a dashed outline when not, so that colour is not the only difference. */
export function VerificationBadge({ isVerified, label }: Props): ReactElement {
  const { colors } = useTheme();
  const badgeStyle = isVerified
    ? { backgroundColor: colors.verifiedContainer, borderColor: colors.verifiedContainer }
    : [styles.outline, { borderColor: colors.outline }];
  return (
    <View style={[styles.badge, badgeStyle]}>
      {isVerified && <Icon name="verified" size={14} color="verified" />}
      <AppText variant="label" color={isVerified ? 'verified' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  outline: { borderStyle: 'dashed' },
  label: { flexShrink: 1, minWidth: 0 },
});
