import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { MessageKey } from '../i18n/catalogues';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { TabParams } from '../navigation/routes';
import { useTheme } from '../theme/ThemeProvider';
import { contentColumn, radii, spacing } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useToastClearance } from '../ui/toastClearance';
import { TouchTarget } from '../ui/TouchTarget';

const TABS: Record<keyof TabParams, { labelKey: MessageKey; icon: IconName }> = {
  Explore: { labelKey: 'tabs.explore', icon: 'explore' },
  Map: { labelKey: 'tabs.map', icon: 'map' },
  Plans: { labelKey: 'tabs.plans', icon: 'route' },
  Events: { labelKey: 'tabs.events', icon: 'event' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
};

/** iOS has no trait for `tab` or `tablist`; VoiceOver announces the children of a `tabbar` as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const reportLayout = useToastClearance();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} onLayout={reportLayout} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof TabParams];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';

          function selectTab(): void {
            // A nested stack returns to its first screen on this event when its tab is already selected.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name, route.params);
          }

          return (
            <TouchTarget
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
              >
                <Icon name={icon} color={color} />
              </View>
              {/* Five labels fit 320 pt only at this size; iOS enlarges one on a long press. */}
              <AppText variant="label" color={color} maxFontSizeMultiplier={1}>
                {t(labelKey)}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
