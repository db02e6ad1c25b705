import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

import type { SystemTheme } from '../types';

export const deviceSystemTheme: SystemTheme = {
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setNavigationBarScheme(scheme) {
    // The style names the colour of the buttons, not of the bar.
    if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
  },
};
