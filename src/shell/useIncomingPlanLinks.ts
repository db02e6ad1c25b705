import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { isPlanUrl } from '../lib/share/planLink';
import type { RootStackParams } from '../navigation/routes';

/**
 * Opens the preview of each plan link that launches or reaches the app, above the current screen. React Navigation's
 * `linking` option is not used: it drops URL fragments, and an initial URL that takes over 150 ms.
 */
export function useIncomingPlanLinks(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>,
  shouldOpenInitialUrl: boolean,
): void {
  // The navigator is a child of the calling component, so it is mounted before this effect runs.
  useEffect(() => {
    function openPlanUrl(url: string | null): void {
      if (url !== null && isPlanUrl(url)) navigationRef.navigate('SharedPlan', { text: url });
    }

    if (shouldOpenInitialUrl) void getInitialURL().then(openPlanUrl);
    const subscription = addEventListener('url', ({ url }) => openPlanUrl(url));
    return () => subscription.remove();
  }, [navigationRef, shouldOpenInitialUrl]);
}
