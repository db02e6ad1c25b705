import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createConditionsStore } from '../../dev/fakes/conditions';
import { createFakeGuideClient } from '../../dev/fakes/fakeGuideClient';
import { STALL_TIMEOUT_MILLISECONDS } from '../../src/lib/guide/downloadFile';
import type { GuideClient } from '../../src/lib/guide/updateServices';
import { fixtureGuide } from '../support/fixtureGuide';
import { createFixturePlan } from '../support/fixturePlan';
import { advanceTime, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

const FAILURE_MESSAGE = 'Update failed, using saved guide';
const METERED_QUESTION = 'A guide update of 2.5 MB is ready. Download it over mobile data?';

const finishDownload = () => advanceTime(4000);

type Conditions = Parameters<typeof createConditionsStore>[0];

/** Launches with nothing to download, then runs a manual check under `conditions`. */
async function checkForUpdates(conditions: Conditions) {
  const app = await launchApp();
  await selectTab('Settings');
  await app.setConditions(conditions ?? {});
  await pressControl('Check for updates');
  return app;
}

function createClientReturning(text: string): GuideClient {
  return { streamFile: async (_name, { onChunk }) => onChunk(new TextEncoder().encode(text)) };
}

describe('Check for updates', () => {
  test('reports an up-to-date guide with the time of the check in Bodrum', async () => {
    await checkForUpdates({ fixedTime: '2027-07-01T21:30:00Z' });
    expect(screen.getByText('The guide is up to date')).toBeOnTheScreen();
    expect(screen.getByText('Last check 2 Jul 2027, 00:30')).toBeOnTheScreen();
  });

  test('announces its own result, and no earlier one, to a screen reader', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await checkForUpdates({ hostResponse: 'refused' });
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([[FAILURE_MESSAGE]]);
  });

  test('shows the progress of a download', async () => {
    await checkForUpdates({ hasGuideUpdate: true });
    await advanceTime(800);
    expect(screen.getByRole('progressbar', { name: 'Downloading the guide' })).toHaveAccessibilityValue({ now: 50 });
  });

  test('shows the new version, also after a restart', async () => {
    const app = await checkForUpdates({ hasGuideUpdate: true });
    await finishDownload();
    expect(screen.getByText('The guide has been updated')).toBeOnTheScreen();
    await app.restart();
    await selectTab('Settings');
    expect(screen.getByText('Data version 2')).toBeOnTheScreen();
  });

  test('is busy until a silent host times out', async () => {
    await checkForUpdates({ hostResponse: 'slow' });
    expect(screen.getByRole('button', { name: 'Checking for updates…' })).toBeBusy();
    await advanceTime(STALL_TIMEOUT_MILLISECONDS);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('succeeds once a full storage has space again', async () => {
    const app = await checkForUpdates({ hasGuideUpdate: true, isStorageFull: true });
    await finishDownload();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    await app.setConditions({ isStorageFull: false });
    await pressControl('Check for updates');
    await finishDownload();
    expect(screen.getByText('Data version 2')).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    await launchApp({ conditions: { isOffline: true } });
    await selectTab('Settings');
    expect(screen.getByRole('button', { name: 'Check for updates' })).toBeDisabled();
    expect(screen.getByText(/^Updates need internet/)).toBeOnTheScreen();
  });

  test('asks for an app update when the schema is unknown', async () => {
    await launchApp({ services: { guideClient: createClientReturning('{"schemaVersion": 2}') } });
    await selectTab('Settings');
    expect(screen.getByText(/needs a newer version of Meltem/)).toBeOnTheScreen();
  });

  test('downloads a large update over mobile data after "Download"', async () => {
    await checkForUpdates({ hasGuideUpdate: true, isMetered: true });
    expect(screen.getByText(METERED_QUESTION)).toBeOnTheScreen();
    await pressControl('Download');
    await finishDownload();
    expect(screen.getByText('Data version 2')).toBeOnTheScreen();
  });

  test('keeps the guide after "Not now"', async () => {
    await checkForUpdates({ hasGuideUpdate: true, isMetered: true });
    await pressControl('Not now');
    await finishDownload();
    expect(screen.queryByText(METERED_QUESTION)).toBeNull();
    expect(screen.getByText('Data version 1')).toBeOnTheScreen();
  });
});

describe('the automatic check', () => {
  test('is silent when the guide is up to date', async () => {
    await launchApp();
    expect(screen.queryByText('The guide is up to date')).toBeNull();
  });

  test('runs when the connection returns', async () => {
    const app = await launchApp({ conditions: { isOffline: true, hasGuideUpdate: true } });
    await app.setConditions({ isOffline: false });
    await finishDownload();
    expect(screen.getByText('The guide has been updated')).toBeOnTheScreen();
  });

  test('runs again when 24 h pass while the app is open', async () => {
    const app = await launchApp();
    await app.setConditions({ hasGuideUpdate: true, fixedTime: '2027-07-02T09:00:00Z' });
    await finishDownload();
    expect(screen.getByText('The guide has been updated')).toBeOnTheScreen();
  });

  test('offers a large update over mobile data in a toast', async () => {
    await launchApp({ conditions: { hasGuideUpdate: true, isMetered: true } });
    expect(screen.getByText(METERED_QUESTION)).toBeOnTheScreen();
    await pressControl('Download');
    await finishDownload();
    expect(screen.getByText('The guide has been updated')).toBeOnTheScreen();
  });

  test('withdraws its failure toast when a retry starts', async () => {
    const app = await launchApp({ conditions: { hostResponse: 'refused' } });
    await selectTab('Settings');
    await app.setConditions({ hostResponse: 'normal' });
    await pressControl('Check for updates');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('treats a Wi-Fi login page as a failure', async () => {
    await launchApp({ services: { guideClient: createClientReturning('<!doctype html><title>Hotel Wi-Fi</title>') } });
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

test('a build without a guide URL reports no failure and offers no check', async () => {
  await launchApp({ services: { guideClient: undefined } });
  await selectTab('Settings');
  expect(screen.getByText('New guide data comes with app updates.')).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Check for updates' })).toBeNull();
});

test('a place that an update removes stays in a saved plan as "No longer listed"', async () => {
  const guide = {
    ...fixtureGuide,
    places: fixtureGuide.places.filter(({ id }) => id !== 'mausoleum'),
    itineraries: [],
  };
  const guideClient = createFakeGuideClient(createConditionsStore(), {
    guide,
    version: 2,
    publishedAt: '2027-06-01T00:00:00Z',
  });
  await launchApp({ plans: [createFixturePlan(['castle', 'mausoleum'])], services: { guideClient } });
  await finishDownload();
  await selectTab('Plans');
  await pressControl(/^Old town/);
  expect(await screen.findByText('Mausoleum')).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});
