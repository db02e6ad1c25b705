import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPlanLink } from '../../../src/lib/share/planLink';
import { createFixturePlan } from '../../support/fixturePlan';
import { advanceTime, enterText, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { launchEditor } from '../../support/planInteractions';
import { launchWithUrl, receiveUrl } from '../../support/planSharing';

const plan = createFixturePlan(undefined, { title: 'From Ada' });
const { url } = createPlanLink(plan);
const { url: httpsUrl } = createPlanLink(plan, { baseUrl: 'https://example.org' });

const queryPreview = (title = 'From Ada') => screen.queryByRole('heading', { name: title });

describe.each([
  ['app scheme', url],
  ['https', httpsUrl],
])('%s link', (_form, link) => {
  test('it opens the preview on a cold start', async () => {
    await launchWithUrl(link);
    expect(queryPreview()).toBeOnTheScreen();
  });

  test('it opens the preview in a running app', async () => {
    await launchApp();
    await receiveUrl(link);
    expect(queryPreview()).toBeOnTheScreen();
  });
});

test('an initial URL that takes seconds is not dropped', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 20_000, url)));
  await launchApp();
  await advanceTime(20_000);
  expect(queryPreview()).toBeOnTheScreen();
});

test('Back from a cold-start preview shows Home', async () => {
  await launchWithUrl(url);
  await pressControl('Back');
  expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
});

test("the development client's URL is ignored", async () => {
  await launchWithUrl('exp+meltem://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081');
  expect(queryPreview('Shared plan')).toBeNull();
});

test.each([
  ['cut', url.slice(0, -20)],
  ['empty', 'meltem://plan/'],
  ['oversized', url + 'A'.repeat(9000)],
])('a link that is %s cannot be read', async (_kind, link) => {
  await launchWithUrl(link);
  expect(screen.getByText("This plan link can't be read")).toBeOnTheScreen();
});

test('an unreadable link leads to Import', async () => {
  await launchWithUrl('meltem://plan/');
  await pressControl('Paste the message');
  expect(screen.getByLabelText('Message or link')).toBeOnTheScreen();
});

test('a second link replaces the open preview', async () => {
  await launchWithUrl(url);
  await receiveUrl(createPlanLink({ ...plan, title: 'From Can' }).url);
  expect(queryPreview('From Can')).toBeOnTheScreen();
  await pressControl('Back');
  expect(queryPreview()).toBeNull();
});

test.each(['Back', 'Save copy'])('%s returns to an open editor with its unsaved changes', async (buttonName) => {
  await launchEditor(createFixturePlan());
  await enterText('Plan title', 'Unsaved title');
  await receiveUrl(url);
  await pressControl(buttonName);
  expect(screen.getByDisplayValue('Unsaved title')).toBeOnTheScreen();
});
