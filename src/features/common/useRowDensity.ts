import { useWindowDimensions } from 'react-native';

/** `narrow` is a small phone or enlarged text. `minimal` leaves no room for a picture beside the text. */
export type RowDensity = 'regular' | 'narrow' | 'minimal';

/** Returns how much a row can hold, from the window's width relative to the system text size. */
export function useRowDensity(): RowDensity {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth < 270) return 'minimal';
  return scaledWidth < 355 ? 'narrow' : 'regular';
}
