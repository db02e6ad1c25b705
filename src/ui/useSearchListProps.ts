import type { ScrollViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../theme/tokens';
import { useScrollContentStyle } from './useScrollContentStyle';

type SearchListProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/**
 * Returns the props of a list that a search field filters. The keyboard does not resize an edge-to-edge window, and
 * Android starts no drag in a list that fits its frame, so the padding is what lets covered rows scroll into view.
 */
export function useSearchListProps(): SearchListProps {
  const contentStyle = useScrollContentStyle();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    contentContainerStyle:
      keyboardHeight > 0 ? { ...contentStyle, paddingBottom: keyboardHeight + spacing.xl } : contentStyle,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
