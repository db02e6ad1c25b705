import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

import type { RootNavigation, TabParams } from './routes';

/** Returns the screen's navigation object, typed for the root stack, to which its actions bubble. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Shows a tab's screen and closes the screens above the tabs. */
export function openTab(navigation: RootNavigation, target: NavigatorScreenParams<TabParams>): void {
  navigation.navigate('Tabs', target, { pop: true });
}

export function openItineraryList(navigation: RootNavigation): void {
  // `initial: false` keeps Home beneath the list; `pop` returns to a list that is already open.
  openTab(navigation, { screen: 'Explore', params: { screen: 'ItineraryList', initial: false, pop: true } });
}
