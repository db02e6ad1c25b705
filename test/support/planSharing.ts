import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from './interactions';
import { launchApp, type LaunchOptions } from './launchApp';

/** Launches the app as the system does for a tapped link. */
export function launchWithUrl(url: string, options?: LaunchOptions) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return launchApp(options);
}

/** Delivers `url` to the running app. */
export function receiveUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url }));
}

/** Presses the open share sheet's Share button and returns the text that reaches the system's sheet. */
export async function sendMessage({ services }: Awaited<ReturnType<typeof launchApp>>): Promise<string> {
  await pressControl('Share');
  return jest.mocked(services.shareSheet.shareText).mock.lastCall![1];
}
