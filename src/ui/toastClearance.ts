import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Receives the height of the focused screen's bottom bar above the safe area inset, or 0 when it has none. */
export const ToastClearanceContext = createContext<(barHeight: number) => void>(() => {});

/** Returns the `onLayout` handler of a bottom bar that toasts must not cover. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const setClearance = useContext(ToastClearanceContext);
  const isFocused = useIsFocused();
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setClearance(barHeight);
    return () => setClearance(0);
  }, [isFocused, barHeight, setClearance]);

  return (event) => setBarHeight(event.nativeEvent.layout.height);
}
