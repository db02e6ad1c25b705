import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../hooks/useAppStore';
import { contentColumn, spacing } from '../theme/tokens';
import { ToastView } from './ToastView';

/** Further toasts wait, and their time starts when they appear. */
const MAX_VISIBLE_TOAST_COUNT = 3;

type Props = { bottomBarHeight: number; isSheetOpen: boolean };

/** Draws toasts above the bottom bar and the keyboard or, while a sheet's buttons are there, at the top. */
export function ToastStack({ bottomBarHeight, isSheetOpen }: Props): ReactElement {
  const toasts = useAppStore('toasts', (state) => state.toasts);
  const insets = useSafeAreaInsets();
  const bottom = bottomBarHeight + insets.bottom;
  return (
    <KeyboardStickyView
      enabled={!isSheetOpen}
      offset={{ opened: bottom }}
      pointerEvents="box-none"
      style={[styles.overlay, isSheetOpen ? { top: insets.top + spacing.xs } : { bottom }]}
    >
      <View style={styles.stack}>
        {toasts.slice(0, MAX_VISIBLE_TOAST_COUNT).map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0 },
  stack: { ...contentColumn, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
