import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { createFixturePlan } from '../support/fixturePlan';
import { pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchEditor } from '../support/planInteractions';

function setDeviceLanguage(languageTag: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageTag }] as never);
}

afterEach(() => setDeviceLanguage('en-GB'));

test.each([
  ['ru-RU', 'Обзор'],
  ['zh-Hans-CN', '探索'],
  ['fr-FR', 'Explore'],
])('a device set to %s opens on the tab "%s"', async (languageTag, expectedName) => {
  setDeviceLanguage(languageTag);
  await launchApp();
  expect(screen.getByRole('tab', { name: expectedName })).toBeSelected();
});

test('Home does not wait for the plans', async () => {
  await launchApp({ services: { storage: { ...createMemoryStorage(), getAllKeys: () => new Promise(() => {}) } } });
  expect(screen.getByRole('button', { name: /^Plan your day/ })).toBeOnTheScreen();
});

test('a render error shows a retry that brings the app back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function CrashingMapView(): never {
    throw new Error('Simulated render error');
  }
  await launchApp({ services: { MapView: CrashingMapView } });
  await selectTab('Map');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  consoleError.mockRestore();
});

test('the hardware back button closes a sheet and keeps its screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchEditor();
  await pressControl('More');
  const [, handleBackPress] = addEventListener.mock.lastCall!;
  await act(async () => expect(handleBackPress()).toBe(true));
  expect(screen.queryByText('Delete plan')).toBeNull();
  expect(screen.getByLabelText('Plan title')).toBeOnTheScreen();
  addEventListener.mockRestore();
});

test('a toast is announced to screen readers', async () => {
  await launchEditor(createFixturePlan());
  await pressControl('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Plan saved');
});
