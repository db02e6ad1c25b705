import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useStores } from '../hooks/useAppStore';
import { loadStores } from '../store/createStores';
import { fontFiles } from '../theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts, the settings and the guide are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...MaterialIcons.font });
  // After a font error the system font draws the text.
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStores(stores).finally(() => setAreStoresLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
