import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { contentColumn, spacing } from '../theme/tokens';
import { useToastClearance } from './toastClearance';

/** The action bar of a screen above the tabs. Its buttons wrap when they do not fit one row. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reportLayout = useToastClearance();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View onLayout={reportLayout} style={styles.buttons}>
        {children}
      </View>
    </View>
  );
}

export const bottomBarStyles = StyleSheet.create({
  primaryButton: { flexGrow: 3 },
  secondaryButton: { flexGrow: 1 },
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
