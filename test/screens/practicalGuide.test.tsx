import { screen } from '@testing-library/react-native';

import type { Guide } from '../../src/lib/guide/schema';
import { fixtureGuide } from '../support/fixtureGuide';
import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';

const guide: Guide = {
  ...fixtureGuide,
  sources: [
    ...fixtureGuide.sources,
    { id: 'timetable', title: 'Timetable', url: 'https://example.org/bus', retrieved: '2027-01-05' },
  ],
  practicalTopics: [
    {
      id: 'buses',
      section: 'transport',
      title: { en: 'Buses' },
      text: { en: 'Wave to stop one.' },
      sourceIds: ['survey', 'timetable'],
    },
    {
      id: 'hospitals',
      section: 'emergency',
      title: { en: 'Hospitals' },
      text: { en: 'Open all night.' },
      sourceIds: ['survey'],
    },
  ],
};

async function openSection(label: RegExp, options = {}) {
  const app = await launchApp({ guide, conditions: { isOffline: true }, ...options });
  await pressControl(label);
  return app;
}

test('a row on Home opens only the topics of its section', async () => {
  await openSection(/^Emergencies/);
  expect(screen.getByText('Open all night.')).toBeOnTheScreen();
  expect(screen.queryByText('Wave to stop one.')).toBeNull();
});

test('a chip switches the section', async () => {
  await openSection(/^Emergencies/);
  await pressControl('Getting around');
  expect(screen.getByText('Wave to stop one.')).toBeOnTheScreen();
});

test('a topic shows the title and date of its first source', async () => {
  await openSection(/^Getting around/);
  expect(screen.getByRole('link')).toHaveAccessibleName('Fixture Survey, 2024 · retrieved 11 Jan 2027');
});

test('the other sources show on request', async () => {
  await openSection(/^Getting around/);
  await pressControl('1 more source');
  expect(screen.getByRole('link', { name: 'Timetable, retrieved 5 Jan 2027' })).toBeOnTheScreen();
});

test('a section without topics says so', async () => {
  await openSection(/^Seasons/);
  expect(screen.getByText('Nothing on this topic yet')).toBeOnTheScreen();
});

test('the emergency button dials 112 while offline', async () => {
  const { services } = await openSection(/^Getting around/);
  await pressControl('Emergency: call 112');
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith('tel:112');
});

test('a device that cannot dial shows an error', async () => {
  const urlOpener = { openUrl: () => Promise.reject(new Error('No handler for tel:')) };
  await openSection(/^Emergencies/, { services: { urlOpener } });
  await pressControl('Emergency: call 112');
  expect(screen.getByText('No app on this phone could open that link')).toBeOnTheScreen();
});
