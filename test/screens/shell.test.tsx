import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking } from 'react-native';

import { createPlanLink } from '../../src/lib/share/planLink';
import { encodeRecord } from '../../src/lib/storage/recordFormat';
import { setDeviceLanguage } from '../support/deviceLanguage';
import { createFixturePlan } from '../support/fixturePlan';
import { pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchEditor } from '../support/planInteractions';
import { launchWithUrl } from '../support/planSharing';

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

describe('a render error', () => {
  const conditions = { isMapCrashing: true };
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test('shows a retry that brings the app back', async () => {
    await launchApp({ conditions });
    await selectTab('Map');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  test('does not reopen the link that launched the app', async () => {
    const { url } = createPlanLink(createFixturePlan());
    await launchWithUrl(url, { conditions });
    await pressControl('Back');
    await selectTab('Map');
    jest.mocked(Linking.getInitialURL).mockClear();
    await pressControl('Try again');
    expect(Linking.getInitialURL).not.toHaveBeenCalled();
  });
});

describe('a stored dark appearance', () => {
  const storedItems = { settings: encodeRecord({ appearance: 'dark' }) };

  test("reaches the system's dialogs", async () => {
    const { services } = await launchApp({ storedItems });
    expect(services.systemTheme.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('reaches the navigation bar', async () => {
    const { services } = await launchApp({ storedItems });
    expect(services.systemTheme.setNavigationBarScheme).toHaveBeenLastCalledWith('dark');
  });
});

test('a sheet announces its title to screen readers', async () => {
  await launchEditor();
  await pressControl(/^Start area:/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Start area');
});

test("a stepper's button has the current value for screen readers", async () => {
  await launchEditor();
  expect(screen.getByRole('button', { name: /^5 minutes more at stop 1/ })).toHaveAccessibilityValue({
    text: /^1\sh$/,
  });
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
