import { screen } from '@testing-library/react-native';

import { createFixturePlace } from '../../support/fixtureGuide';
import { enterText, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createGuideWithPlaces, getListedPlaceNames } from '../../support/placeInteractions';

const guide = createGuideWithPlaces(
  createFixturePlace({ id: 'wild', category: 'beach', name: { en: 'Wild Beach' } }),
  createFixturePlace({
    id: 'town',
    category: 'beach',
    name: { en: 'Town Beach' },
    facilities: [
      { type: 'showers', verified: false },
      { type: 'parking', verified: false },
    ],
  }),
  createFixturePlace({
    id: 'family',
    category: 'beach',
    areaId: 'bitez',
    name: { en: 'Family Beach' },
    facilities: [
      { type: 'sunbeds', verified: true, sourceId: 'survey' },
      { type: 'parking', verified: true, sourceId: 'survey' },
      { type: 'showers', verified: false },
    ],
  }),
  createFixturePlace({ id: 'gate', name: { en: 'Town Gate' } }),
);

async function openBeaches() {
  await launchApp({ guide });
  await pressControl('Beaches');
}

test('lists only the category, by name', async () => {
  await openBeaches();
  expect(getListedPlaceNames()).toEqual(['Family Beach', 'Town Beach', 'Wild Beach']);
  expect(screen.getByText('3 places')).toBeVisible();
});

test.each([
  ['the verified count', /^Family Beach/, /2 verified/],
  ['"Unverified" when no facility is verified', /^Town Beach/, /Unverified/],
  ['no badge without facilities', /^Wild Beach/, /Wild BeachBodrum$/],
])('a row shows %s', async (_description, name, expectedText) => {
  await openBeaches();
  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

test('the search field searches only the category', async () => {
  await openBeaches();
  await enterText('Search this list', 'town');
  expect(getListedPlaceNames()).toEqual(['Town Beach']);
});

test('the area filter keeps the places of one area', async () => {
  await openBeaches();
  await pressControl('Area: All areas');
  await pressControl('Bitez', 'radio');
  expect(getListedPlaceNames()).toEqual(['Family Beach']);
});

test('a facility that no place lists has no chip', async () => {
  await openBeaches();
  expect(screen.queryByRole('button', { name: 'Lifeguard' })).toBeNull();
});

test('a facility filter counts only verified facilities', async () => {
  await openBeaches();
  await pressControl('Parking');
  expect(getListedPlaceNames()).toEqual(['Family Beach']);
});

test('"Include unverified" adds the unverified matches', async () => {
  await openBeaches();
  await pressControl('Parking');
  await pressControl('Include unverified', 'switch');
  expect(getListedPlaceNames()).toEqual(['Family Beach', 'Town Beach']);
});

test('a row with other verified facilities names the unverified one that it matched', async () => {
  await openBeaches();
  await pressControl('Showers');
  await pressControl('Include unverified', 'switch');
  expect(screen.getByRole('button', { name: /^Family Beach/ })).toHaveTextContent(/Showers: unverified/);
});

test('without a verified match, the number of unverified matches is shown', async () => {
  await openBeaches();
  await pressControl('Showers');
  expect(screen.getByText('No places match')).toBeVisible();
  expect(screen.getByText('2 places match if you include unverified facilities.')).toBeVisible();
});

test('"Clear filters" resets the query, the area and the facilities', async () => {
  await openBeaches();
  await pressControl('Area: All areas');
  await pressControl('Bitez', 'radio');
  await pressControl('Sunbeds');
  await enterText('Search this list', 'wild');

  await pressControl('Clear filters');

  expect(getListedPlaceNames()).toHaveLength(3);
  expect(screen.getByLabelText('Search this list')).toHaveDisplayValue('');
});

test('the map button opens the Map tab on the category', async () => {
  await openBeaches();
  await pressControl('Show on map');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Beaches' })).toBeSelected();
});

test('a long list mounts only the rows near the viewport', async () => {
  const beaches = Array.from({ length: 500 }, (_, index) =>
    createFixturePlace({ id: `beach-${index}`, category: 'beach' }),
  );
  await launchApp({ guide: createGuideWithPlaces(...beaches) });
  await pressControl('Beaches');
  expect(screen.getByText('500 places')).toBeVisible();
  expect(getListedPlaceNames().length).toBeLessThan(50);
});
