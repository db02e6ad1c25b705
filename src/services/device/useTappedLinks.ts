import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const MAX_TAP_DISTANCE = 12;
const MAX_LINK_DELAY_MILLISECONDS = 1000;

type TappedLinks = {
  /** Props for the view around the WebView. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'>;
  /** Passes `url` on if it is a web address and directly follows a tap. One tap opens at most one link. */
  openIfTapped: (url: string) => void;
};

/** Detects taps in React Native, because a script in the page can forge clicks and messages but not touches. */
export function useTappedLinks(onLinkPress: (url: string) => void): TappedLinks {
  const touchStart = useRef({ pageX: 0, pageY: 0 });
  const tapTime = useRef(-Infinity);

  function recordTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStart.current = { pageX, pageY };
  }

  function recordTouchEnd({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const distance = Math.hypot(pageX - touchStart.current.pageX, pageY - touchStart.current.pageY);
    tapTime.current = distance <= MAX_TAP_DISTANCE ? Date.now() : -Infinity;
  }

  function openIfTapped(url: string): void {
    if (!/^https?:\/\//.test(url) || Date.now() - tapTime.current > MAX_LINK_DELAY_MILLISECONDS) return;
    tapTime.current = -Infinity;
    onLinkPress(url);
  }

  return { touchHandlers: { onTouchStart: recordTouchStart, onTouchEnd: recordTouchEnd }, openIfTapped };
}
