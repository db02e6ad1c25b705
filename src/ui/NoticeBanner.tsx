import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<NoticeTone, { foreground: ColorName; background: ColorName; icon: IconName }> = {
  info: { foreground: 'primary', background: 'primaryContainer', icon: 'info' },
  success: { foreground: 'verified', background: 'verifiedContainer', icon: 'check-circle' },
  warning: { foreground: 'warning', background: 'warningContainer', icon: 'info' },
  danger: { foreground: 'danger', background: 'dangerContainer', icon: 'error' },
};

type Props = { message: string; tone?: NoticeTone; icon?: IconName };

export function NoticeBanner({ message, tone = 'warning', icon = TONES[tone].icon }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.sm },
  message: { flex: 1 },
});
