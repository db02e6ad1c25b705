import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { useScrollContentStyle } from './useScrollContentStyle';

/** The scrolling body of a `ScreenLayout`, with even gaps between its children. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
