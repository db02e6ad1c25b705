import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

export function LoadingView(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
