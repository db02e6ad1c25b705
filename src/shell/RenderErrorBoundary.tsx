import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { EmptyStateView } from '../ui/EmptyStateView';

type Props = { children: (isRetry: boolean) => ReactNode };
type State = { hasError: boolean; isRetry: boolean };

/** Replaces a crashed tree with a retry screen. The stores are above it, so plans and drafts stay loaded. */
export class RenderErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false, isRetry: false };

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) return <CrashView onRetry={() => this.setState({ hasError: false, isRetry: true })} />;
    return this.props.children(this.state.isRetry);
  }
}

function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <SafeAreaView role="alert" style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyStateView
          icon="error-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
