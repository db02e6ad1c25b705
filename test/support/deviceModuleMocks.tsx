// Stands in for the native side of the modules that src/services/device imports. Import it before those services.
import { useImperativeHandle } from 'react';
import { DeviceEventEmitter, NativeModules, View } from 'react-native';

export const USER_POSITION = { latitude: 37.041739, longitude: 27.418263 };

const WIFI_STATE = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };

/** NetInfo's JavaScript stays real. As on iOS, no state has `isInternetReachable`, which is when NetInfo probes. */
export const nativeNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(async () => WIFI_STATE),
};

export function emitConnectionState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

export const nativeDatePicker = { open: jest.fn(), dismiss: jest.fn() };
export const nativeTimePicker = { open: jest.fn(), dismiss: jest.fn() };

const nativeModules = {
  RNCNetInfo: nativeNetInfo,
  RNCDatePicker: nativeDatePicker,
  RNCTimePicker: nativeTimePicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
for (const [name, value] of Object.entries(nativeModules)) Object.defineProperty(NativeModules, name, { value });

/** Receives each message that the app posts to a WebView's page. */
export const postToPage = jest.fn();

function MockWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: postToPage }));
  return <View testID="webView" {...props} />;
}

jest.doMock('react-native-webview', () => ({ WebView: MockWebView }));

jest.doMock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.doMock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

jest.doMock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => ({ coords: USER_POSITION }),
}));
