import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../hooks/useAppStore';
import { contentColumn, spacing } from '../theme/tokens';
import { ToastClearanceContext } from '../ui/toastClearance';
import { ToastView } from './ToastView';

/** Further toasts wait, and their time starts when they appear. */
const MAX_VISIBLE_TOAST_COUNT = 3;

/** Draws toasts above `children`, clear of the focused screen's bottom bar and of the keyboard. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const toasts = useAppStore('toasts', (state) => state.toasts);
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const bottom = barHeight + insets.bottom;
  return (
    <ToastClearanceContext value={setBarHeight}>
      {children}
      <KeyboardStickyView offset={{ opened: bottom }} pointerEvents="box-none" style={[styles.overlay, { bottom }]}>
        <View style={styles.stack}>
          {toasts.slice(0, MAX_VISIBLE_TOAST_COUNT).map((toast) => (
            <ToastView key={toast.id} toast={toast} />
          ))}
        </View>
      </KeyboardStickyView>
    </ToastClearanceContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0 },
  stack: { ...contentColumn, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
