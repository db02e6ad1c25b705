import type { AppMessage, PageMessage } from './messages';

declare const ReactNativeWebView: { postMessage: (data: string) => void };

export function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  function handleMessage(event: Event): void {
    const { source, data } = event as MessageEvent<string>;
    // The app's messages have no source window, unlike those of scripts and frames in the page.
    if (source === null) listener(JSON.parse(data) as AppMessage);
  }

  // Android dispatches on `document` and iOS on `window`.
  document.addEventListener('message', handleMessage);
  window.addEventListener('message', handleMessage);
}
