import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '../theme/tokens';

/** Returns the `contentContainerStyle` of a screen's list: the content column, clear of the home indicator. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl + (isInsideTabs ? 0 : insets.bottom),
  };
}
