import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useScrollContentStyle } from '../../ui/useScrollContentStyle';

/** Beyond this offset the hero's shade and controls start to pass under the status bar. */
const SOLID_STATUS_BAR_OFFSET = spacing.sm;
const OVERSCROLL_HEIGHT = 1000;

type Props = PropsWithChildren<{ hero: ReactNode }>;

/** A page whose hero runs under a light status bar. Once it scrolls, the status bar gets a solid background. */
export function HomeLayout({ hero, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && !isScrolled && <StatusBar style="light" />}
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SOLID_STATUS_BAR_OFFSET)}
        contentContainerStyle={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View style={styles.overscroll} />
        {hero}
        <View style={[contentStyle, styles.content]}>{children}</View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top, backgroundColor: colors.background }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Keeps the light status bar readable while iOS bounces the page down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: darkColors.background,
  },
  content: { gap: spacing.md },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
