import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAppStore } from '../hooks/useAppStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { Toast } from '../store/toastStore';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchTarget } from '../ui/TouchTarget';

const BRIEF_DURATION_MILLISECONDS = 5000;
const LONG_DURATION_MILLISECONDS = 10_000;

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const dismissToast = useAppStore('toasts', (state) => state.dismissToast);
  const { id, action, isError } = toast;
  const message = t(toast.messageKey, toast.values);
  const duration = action || isError ? LONG_DURATION_MILLISECONDS : BRIEF_DURATION_MILLISECONDS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  useEffect(() => {
    const timeoutId = setTimeout(() => dismissToast(id), duration);
    return () => clearTimeout(timeoutId);
  }, [dismissToast, id, duration]);

  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(150)}
      style={[styles.toast, { backgroundColor: colors.toast }]}
    >
      {isError && <Icon name="error-outline" color="onToast" />}
      <AppText color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TouchTarget
          aria-label={t(action.labelKey)}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="toastAction" maxFontSizeMultiplier={1.4}>
            {t(action.labelKey)}
          </AppText>
        </TouchTarget>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
