import { fireEvent, screen } from '@testing-library/react-native';

import { getWebViewProps, receiveMessage, renderYandexMapView } from '../support/renderYandexMapView';

const TERMS_URL = 'https://example.org/terms';

function renderReadyMap() {
  const { props } = renderYandexMapView();
  receiveMessage({ type: 'ready' });
  return props;
}

function touchMap(distance = 0) {
  fireEvent(screen.getByTestId('webView'), 'touchStart', { nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(screen.getByTestId('webView'), 'touchEnd', { nativeEvent: { pageX: 100 + distance, pageY: 100 } });
}

function requestNavigation(url: string, isTopFrame = true): boolean {
  return getWebViewProps().onShouldStartLoadWithRequest({ url, isTopFrame });
}

test('the WebView opens no URL on its own', () => {
  renderYandexMapView();
  expect(getWebViewProps().originWhitelist).toEqual(['*']);
});

test('the first load of the page is allowed', () => {
  renderYandexMapView();
  expect(requestNavigation('https://maps.example.org/')).toBe(true);
});

test('the first load is allowed when iOS has normalized the referer', () => {
  renderYandexMapView({}, { apiKey: 'test-key', refererUrl: 'https://Maps.Example.org' });
  expect(requestNavigation('https://maps.example.org/')).toBe(true);
});

test('the first load is allowed without a referer', () => {
  renderYandexMapView({}, { apiKey: 'test-key' });
  expect(requestNavigation('about:blank')).toBe(true);
});

test('the ready page cannot navigate, even to its own origin', () => {
  renderReadyMap();
  expect(requestNavigation('https://maps.example.org/')).toBe(false);
});

test('a tapped link opens outside the page', () => {
  const props = renderReadyMap();
  touchMap();
  expect(requestNavigation(TERMS_URL)).toBe(false);
  expect(props.onLinkPress).toHaveBeenCalledWith(TERMS_URL);
});

test('a tapped link to a new window opens outside the page', () => {
  const props = renderReadyMap();
  touchMap();
  getWebViewProps().onOpenWindow({ nativeEvent: { targetUrl: TERMS_URL } });
  expect(props.onLinkPress).toHaveBeenCalledWith(TERMS_URL);
});

test('a navigation or a new window without a tap opens nothing', () => {
  const props = renderReadyMap();
  requestNavigation(TERMS_URL);
  getWebViewProps().onOpenWindow({ nativeEvent: { targetUrl: TERMS_URL } });
  expect(props.onLinkPress).not.toHaveBeenCalled();
});

test('a drag is not a tap', () => {
  const props = renderReadyMap();
  touchMap(80);
  requestNavigation(TERMS_URL);
  expect(props.onLinkPress).not.toHaveBeenCalled();
});

test('a tap expires after a second', () => {
  const props = renderReadyMap();
  touchMap();
  jest.advanceTimersByTime(1001);
  requestNavigation(TERMS_URL);
  expect(props.onLinkPress).not.toHaveBeenCalled();
});

test('one tap opens one link', () => {
  const props = renderReadyMap();
  touchMap();
  requestNavigation(TERMS_URL);
  requestNavigation(TERMS_URL);
  expect(props.onLinkPress).toHaveBeenCalledTimes(1);
});

test.each(['tel:112', 'meltem://plan/abc', 'intent://maps', 'file:///guide.json'])('a tap does not open %s', (url) => {
  const props = renderReadyMap();
  touchMap();
  requestNavigation(url);
  expect(props.onLinkPress).not.toHaveBeenCalled();
});

test('a frame loads inside the page and opens nothing', () => {
  const props = renderReadyMap();
  touchMap();
  expect(requestNavigation('https://example.org/frame', false)).toBe(true);
  expect(props.onLinkPress).not.toHaveBeenCalled();
});
