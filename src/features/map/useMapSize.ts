import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Size } from '../../lib/geo/projection';

/** Returns a map's size and its `onLayout` handler. The window's size applies until the first layout. */
export function useMapSize(): [Size, (event: LayoutChangeEvent) => void] {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab has no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
