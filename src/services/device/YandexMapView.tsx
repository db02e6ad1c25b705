import { type ComponentType, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import type { MapViewProps } from '../mapView';
import { createMapPage } from './createMapPage';
import type { AppMessage } from './mapPage/messages';
import { parsePageMessage } from './parsePageMessage';
import { useTappedLinks } from './useTappedLinks';

type Settings = {
  apiKey?: string;
  /** Becomes the page's origin, and so the Referer that the key is restricted to. */
  refererUrl?: string;
};

/** react-native-webview opens any URL outside this list in another app, without asking `onShouldStartLoadWithRequest`. */
const ALL_ORIGINS = ['*'];

/** Without an API key, the returned component makes no request and reports a failure. */
export function createYandexMapView({ apiKey, refererUrl }: Settings): ComponentType<MapViewProps> {
  if (!apiKey) return UnconfiguredMapView;
  return function ConfiguredMapView(props) {
    return <YandexMapView {...props} apiKey={apiKey} baseUrl={refererUrl || 'about:blank'} />;
  };
}

function UnconfiguredMapView({ onFailure }: MapViewProps): null {
  useEffect(() => onFailure(), [onFailure]);
  return null;
}

type Props = MapViewProps & { apiKey: string; baseUrl: string };

function YandexMapView({
  apiKey,
  baseUrl,
  language,
  pins,
  selectedPlaceId,
  camera,
  theme,
  ...handlers
}: Props): ReactElement {
  const webView = useRef<WebView>(null);
  const [isReady, setIsReady] = useState(false);
  const { touchHandlers, openIfTapped } = useTappedLinks(handlers.onLinkPress);
  const source = useMemo(() => ({ html: createMapPage(apiKey, language), baseUrl }), [apiKey, language, baseUrl]);

  const postToPage = useCallback(
    (message: AppMessage) => {
      if (isReady) webView.current?.postMessage(JSON.stringify(message));
    },
    [isReady],
  );
  useEffect(() => postToPage({ type: 'theme', theme }), [postToPage, theme]);
  useEffect(() => postToPage({ type: 'camera', camera }), [postToPage, camera]);
  useEffect(() => postToPage({ type: 'pins', pins }), [postToPage, pins]);
  useEffect(() => postToPage({ type: 'selection', placeId: selectedPlaceId }), [postToPage, selectedPlaceId]);

  function handlePinTap(placeIds: ReadonlySet<string>): void {
    const tappedPins = pins.filter((pin) => placeIds.has(pin.id));
    if (tappedPins.length > 0) handlers.onMarkerPress(tappedPins);
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = parsePageMessage(nativeEvent.data);
    switch (message?.type) {
      case 'ready':
        setIsReady(true);
        return handlers.onReady();
      case 'error':
        return handlers.onFailure();
      case 'bounds':
        return handlers.onBoundsChange(message.bounds);
      case 'pinTap':
        return handlePinTap(new Set(message.placeIds));
      case 'backgroundTap':
        return handlers.onBackgroundPress();
    }
  }

  /** Only iOS asks about the page's own first load and about frames inside it. */
  function shouldStartLoad({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
    if (isTopFrame === false) return /^(https|about):/.test(url);
    if (!isReady && normalizeUrl(url) === normalizeUrl(baseUrl)) return true;
    openIfTapped(url);
    return false;
  }

  return (
    <View {...touchHandlers} style={styles.fill}>
      <WebView
        ref={webView}
        source={source}
        originWhitelist={ALL_ORIGINS}
        incognito
        thirdPartyCookiesEnabled={false}
        geolocationEnabled={false}
        mediaCapturePermissionGrantType="deny"
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        textZoom={100}
        onMessage={handleMessage}
        onShouldStartLoadWithRequest={shouldStartLoad}
        onOpenWindow={({ nativeEvent }) => openIfTapped(nativeEvent.targetUrl)}
        onError={handlers.onFailure}
        onHttpError={handlers.onFailure}
        onRenderProcessGone={handlers.onFailure}
        onContentProcessDidTerminate={handlers.onFailure}
        style={{ backgroundColor: theme.surfaceColor }}
      />
    </View>
  );
}

/** WebKit lowercases the host and adds a slash to an empty path. */
function normalizeUrl(url: string): string {
  return url.toLowerCase().replace(/\/$/, '');
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
