import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { StoresContext } from '../hooks/useAppStore';
import { LocalizationProvider } from '../i18n/LocalizationProvider';
import { selectLanguage } from '../lib/text/languages';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createStores } from '../store/createStores';
import { ThemeProvider } from '../theme/ThemeProvider';

type Props = PropsWithChildren<{ services: Services }>;

export function AppProviders({ services, children }: Props): ReactElement {
  const [stores] = useState(() => createStores(services));
  const settings = useStore(stores.settings, (state) => state.settings);
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageTag));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ThemeProvider appearance={settings.appearance}>
                <LocalizationProvider language={settings.language ?? deviceLanguage}>{children}</LocalizationProvider>
              </ThemeProvider>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
