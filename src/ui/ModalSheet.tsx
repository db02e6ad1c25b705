import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useContext, useEffect, useEffectEvent, useId } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OpenSheetCountContext } from './openSheetCount';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** False for content with vertical gestures of its own, such as a picker wheel. */
  isDraggable?: boolean;
  /** Must unmount the sheet. Called on a swipe down, the backdrop, the close button and Android's back button. */
  onClose: () => void;
}>;

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. The children are drawn by `OverlayHost`,
 * outside the screen's navigation context, and have no side padding: wrap anything but rows in `SheetSection`.
 */
export function ModalSheet(props: Props): ReactElement | null {
  // The portal host lists sheets without keys, so a sheet would inherit the position of one that closes as it opens.
  const sheetKey = useId();
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <HostedSheet key={sheetKey} {...props} />
    </Portal>
  );
}

export function SheetSection({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

function HostedSheet({ title, message, isDraggable = true, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      backSubscription.remove();
      setOpenSheetCount((count) => count - 1);
    };
  }, [setOpenSheetCount]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      role="dialog"
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // An accessible container would merge the controls inside it into one element on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // The surface ends at the screen's edge, so dragging it further up would show a gap beneath.
        enableOverDrag={false}
        enableContentPanningGesture={isDraggable}
        onClose={onClose}
        topInset={insets.top + spacing.xl}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={null}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <BottomSheetScrollView style={[styles.surface, { backgroundColor: colors.surface }]}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <AppText variant="section" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </View>
          {message !== undefined && (
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
          <View style={{ height: insets.bottom + spacing.md }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  handle: { width: 40, height: 4, alignSelf: 'center', marginTop: spacing.sm, borderRadius: radii.pill },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.sm },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
