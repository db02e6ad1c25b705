import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { EmptyStateView } from '../ui/EmptyStateView';

type State = { hasError: boolean };

/** Replaces a crashed tree with a retry screen. The stores are above it, so plans and drafts stay loaded. */
export class RenderErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashView onRetry={() => this.setState({ hasError: false })} /> : this.props.children;
  }
}

function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View role="alert" style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyStateView
        icon="error-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
