import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Plan } from '../../src/lib/plan/schema';
import { pressControl, selectTab } from './interactions';
import { launchApp } from './launchApp';

type LaunchOptions = Parameters<typeof launchApp>[0];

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

/** Launches the app with `plan` saved and opens it in the editor. */
export async function launchInEditor(plan: Plan, options?: LaunchOptions) {
  const app = await launchApp({ plans: [plan], ...options });
  await selectTab('Plans');
  await pressControl(new RegExp(`^${plan.title}`));
  return app;
}

/** Presses the open share sheet's Share button and returns the text that reaches the system's sheet. */
export async function sendMessage({ services }: Awaited<ReturnType<typeof launchApp>>): Promise<string> {
  await pressControl('Share');
  return jest.mocked(services.shareSheet.shareText).mock.lastCall![1];
}
