import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/ThemeProvider';

/** Applies the app's theme to what the system draws: its bars, pickers, dialogs and share sheet. */
export function SystemChrome(): ReactElement {
  const { systemTheme } = useServices();
  const { scheme } = useTheme();
  const appearance = useAppStore('settings', (state) => state.settings.appearance);

  useEffect(() => {
    systemTheme.setAppearance(appearance);
  }, [systemTheme, appearance]);

  useEffect(() => {
    systemTheme.setNavigationBarScheme(scheme);
  }, [systemTheme, scheme]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
