import { screen } from '@testing-library/react-native';

import { darkColors } from '../../src/theme/palettes';
import { enterText, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.2.3' } } }));

async function openSettings() {
  const app = await launchApp();
  await selectTab('Settings');
  return app;
}

async function openSources() {
  const app = await openSettings();
  await pressControl(/^Sources and credits/);
  return app;
}

test.each([
  ['the data version', 'Data version 1'],
  ['the date of the data', 'Published 11 Jan 2027'],
  ['the change warning', /^Opening hours, prices, access and services may change/],
  ['that plans are lost with the phone', /only on this phone and are lost with it/],
  ['the app version', 'Meltem 1.2.3'],
])('Settings shows %s', async (_description, expectedText) => {
  await openSettings();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the language survives a restart', async () => {
  const app = await openSettings();
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  await app.restart();
  await selectTab('Optionen');
  expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen();
});

test('the dark appearance applies at once', async () => {
  await openSettings();
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkColors.text });
});

test('the appearance survives a restart', async () => {
  const app = await openSettings();
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  await app.restart();
  await selectTab('Settings');
  expect(screen.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});

describe('Sources and credits', () => {
  test('says that the guide is model-made and unchecked on site', async () => {
    await openSources();
    expect(screen.getByText(/^An AI model wrote .* Nothing was checked on site/)).toBeOnTheScreen();
  });

  test('names each licence beside its credit', async () => {
    await openSources();
    for (const name of [
      /^OpenStreetMap.*ODbL/,
      /^Pleiades.*CC BY/,
      /^GeoNames.*CC BY/,
      /^Open-Meteo.*CC BY 4\.0/,
      /^Yandex Maps.*terms of use/,
      /^Inter.*Open Font License/,
      /^Material Icons.*Apache/,
    ]) {
      expect(screen.getByRole('link', { name })).toBeOnTheScreen();
    }
  });

  test.each([
    ['a credit', /^OpenStreetMap/, 'https://www.openstreetmap.org/copyright'],
    ['a source', /^Fixture Survey, 2024 · retrieved 11 Jan 2027/, 'https://example.org/survey'],
  ])('opens %s', async (_description, name, expectedUrl) => {
    const app = await openSources();
    await pressControl(name, 'link');
    expect(app.services.urlOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('lists only what matches the search', async () => {
    await openSources();
    await enterText('Search sources', 'survey');
    expect(screen.getByRole('link', { name: /^Fixture Survey/ })).toBeOnTheScreen();
    expect(screen.queryByText('OpenStreetMap')).toBeNull();
  });

  test('says when nothing matches', async () => {
    await openSources();
    await enterText('Search sources', 'atlantis');
    expect(screen.getByText('No sources match')).toBeOnTheScreen();
  });
});

test('Privacy covers the data on the phone and each of the three hosts', async () => {
  await openSettings();
  await pressControl(/^Privacy/);
  for (const title of ['Plans, favourites and settings', 'Yandex Maps', 'Open-Meteo', "The guide's server"]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});
