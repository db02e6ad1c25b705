import { useRootNavigation } from '../../navigation/useRootNavigation';

/** Returns a function that opens a place above the current screen, even if that screen is another place. */
export function usePushPlaceDetail(): (placeId: string) => void {
  const navigation = useRootNavigation();
  return (placeId) => {
    // The screen loses focus on the first tap of a double tap.
    if (navigation.isFocused()) navigation.push('PlaceDetail', { placeId });
  };
}
