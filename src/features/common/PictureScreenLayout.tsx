import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { contentColumn, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { BottomBar } from '../../ui/BottomBar';
import { IconButton } from '../../ui/IconButton';

const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;

type Props = PropsWithChildren<{
  /** Shown in the top bar once the picture has scrolled away. The children hold the real heading. */
  title: string;
  /** Fills the header area. */
  picture: ReactNode;
  renderActions?: (isOverPicture: boolean) => ReactNode;
  footer: ReactNode;
}>;

/** A detail screen whose picture runs under the status bar, with a top bar that turns solid on scroll. */
export function PictureScreenLayout({ title, picture, renderActions, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isOverPicture, setIsOverPicture] = useState(true);
  const pictureHeight = Math.round(Math.min(width * 0.8, height * 0.42));
  const solidBarOffset = pictureHeight - radii.lg - insets.top - TOP_BAR_HEIGHT;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isFocused && isOverPicture && <StatusBar style="light" />}
      <View
        style={[
          styles.topBar,
          { paddingTop: insets.top },
          isOverPicture ? styles.transparentBar : { backgroundColor: colors.background },
        ]}
      >
        {isOverPicture && <LinearGradient colors={[colors.scrim, 'transparent']} style={styles.statusBarShade} />}
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          isOverPicture={isOverPicture}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.barTitle}>
          {!isOverPicture && (
            <AppText variant="headline" maxFontSizeMultiplier={1} aria-hidden>
              {title}
            </AppText>
          )}
        </View>
        {renderActions?.(isOverPicture)}
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsOverPicture(nativeEvent.contentOffset.y < solidBarOffset)}
      >
        <View style={{ height: pictureHeight }}>{picture}</View>
        <View style={[styles.body, { backgroundColor: colors.background }]}>
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  // The solid bar takes its touches, so that a tap on it reaches no control hidden beneath.
  transparentBar: { pointerEvents: 'box-none' },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, opacity: 0.6, pointerEvents: 'none' },
  barTitle: { flex: 1, justifyContent: 'center', minHeight: TOP_BAR_HEIGHT, pointerEvents: 'none' },
  body: { marginTop: -radii.lg, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  content: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    paddingBottom: spacing.xl,
  },
});
