import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyStateView({ icon, title, message, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconDisc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={40} color="primary" />
      </View>
      <AppText variant="section" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <ActionButton variant="tonal" label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconDisc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { maxWidth: '100%', width: 320, textAlign: 'center' },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
