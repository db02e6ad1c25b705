import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Place } from '../../../src/lib/guide/schema';
import { createFixturePlace, fixtureGuide } from '../../support/fixtureGuide';
import { pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createGuideWithPlaces, getListedPlaceNames, openPlace } from '../../support/placeInteractions';

const TIMETABLE = { id: 'timetable', title: 'Timetable', url: 'https://example.org/times', retrieved: '2026-12-01' };
const MINIBUS_GUIDANCE = { kind: 'transport', text: { en: 'Take the minibus.' }, sourceIds: ['survey'] } as const;

/** Opens Place Detail for a guide's only place. */
async function openCove(overrides: Partial<Place> = {}) {
  const cove = createFixturePlace({ id: 'cove', name: { en: 'Quiet Cove', tr: 'Sakin Koy' }, ...overrides });
  const app = await launchApp({
    guide: { ...createGuideWithPlaces(cove), sources: [...fixtureGuide.sources, TIMETABLE] },
  });
  await openPlace('Quiet Cove');
  return app;
}

test('shows the name, the Turkish name, the area and the description', async () => {
  await openCove();
  expect(screen.getByRole('heading', { name: 'Quiet Cove' })).toBeVisible();
  expect(screen.getByText('Sakin Koy')).toBeVisible();
  expect(screen.getByText('Ancient site · Bodrum')).toBeVisible();
  expect(screen.getByText('Description of cove.')).toBeVisible();
});

test('shows the change warning and the last-checked date', async () => {
  await openCove({ lastChecked: '2026-05-03' });
  expect(screen.getByText(/^Opening hours, prices, access and services may change/)).toBeVisible();
  expect(screen.getByText('Last checked 3 May 2026')).toBeVisible();
});

test('shows the hours and the price', async () => {
  await openCove({ hoursText: { en: 'Daily in 2024.' }, priceText: { en: '€23 in 2024.' } });
  expect(screen.getByLabelText('Opening hours, Daily in 2024.')).toBeVisible();
  expect(screen.getByLabelText('Price, €23 in 2024.')).toBeVisible();
});

test('shows missing hours and price as unknown', async () => {
  await openCove();
  expect(screen.getByLabelText('Opening hours, Unknown')).toBeVisible();
  expect(screen.getByLabelText('Price, Unknown')).toBeVisible();
});

test('structured hours without a text refer to their source', async () => {
  await openCove({ openingHours: { sourceId: 'timetable', closedWeekdays: ['monday'] } });
  expect(screen.getByLabelText('Opening hours, See the source')).toBeVisible();
  expect(screen.getByRole('link', { name: /^Timetable/ })).toBeVisible();
});

test('a verified facility links to its source', async () => {
  const { services } = await openCove({ facilities: [{ type: 'shade', verified: true, sourceId: 'survey' }] });
  expect(screen.getByLabelText('Shade, Verified')).toBeVisible();
  await pressControl(/^Shade, Fixture Survey/, 'link');
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith('https://example.org/survey');
});

test('facilities that share a source list it once', async () => {
  await openCove({
    facilities: [
      { type: 'shade', verified: true, sourceId: 'survey' },
      { type: 'parking', verified: true, sourceId: 'timetable' },
      { type: 'toilets', verified: true, sourceId: 'survey' },
    ],
  });
  await pressControl('1 more source');
  expect(screen.getAllByRole('link').map((link) => link.props.accessibilityLabel)).toEqual([
    'Shade · Toilets, Fixture Survey, 2024 · retrieved 11 Jan 2027',
    'Parking, Timetable, retrieved 1 Dec 2026',
  ]);
});

test('guidance shows its first source, and the others on request', async () => {
  await openCove({ guidance: [{ ...MINIBUS_GUIDANCE, sourceIds: ['survey', 'timetable'] }] });
  expect(screen.getByText('Fixture Survey')).toBeVisible();
  expect(screen.queryByText('Timetable')).toBeNull();

  await pressControl('1 more source');

  expect(screen.getByText('Timetable')).toBeVisible();
});

test('guidance without a source is not shown', async () => {
  await openCove({ guidance: [{ ...MINIBUS_GUIDANCE, sourceIds: [] }] });
  expect(screen.queryByText('Take the minibus.')).toBeNull();
});

test('guidance about an area is labelled with that area', async () => {
  await openCove({ guidance: [{ ...MINIBUS_GUIDANCE, areaId: 'bitez' }] });
  expect(screen.getByText('For the whole area: Bitez')).toBeVisible();
});

test('the phone row dials the number', async () => {
  const { services } = await openCove({ phone: '+90 252 000 00 00' });
  await pressControl('Call, +90 252 000 00 00', 'link');
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith('tel:+902520000000');
});

test('the website row opens the site', async () => {
  const { services } = await openCove({ website: 'https://www.example.org/cove' });
  await pressControl('Website, example.org', 'link');
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith('https://www.example.org/cove');
});

test('a boat-only place says so and has no driver card', async () => {
  await openCove({ isBoatOnly: true });
  expect(screen.getByText('Reached only by boat')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Show to driver' })).toBeNull();
});

test('"Show to driver" shows the request, the name and the area in Turkish', async () => {
  await openCove({ areaId: 'bitez' });
  await pressControl('Show to driver');
  expect(screen.getByText('Lütfen beni buraya götürün.')).toBeVisible();
  expect(screen.getByText('Sakin Koy')).toBeVisible();
  expect(screen.getByText('Bitez')).toBeVisible();
});

test('"Add to plan" opens the sheet of plans', async () => {
  await openCove();
  await pressControl('Add to plan');
  expect(screen.getByRole('button', { name: 'New plan' })).toBeOnTheScreen();
});

test('"Show on map" opens the Map tab', async () => {
  await openCove();
  await pressControl('Show on map');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('nearby places are listed nearest first', async () => {
  await launchApp();
  await openPlace('Bodrum Castle');
  const nearbyNames = getListedPlaceNames().filter((name) => name !== 'Bodrum Castle');
  expect(nearbyNames).toEqual(['Bodrum Marina', 'Mausoleum', 'Ancient Theatre']);
});

test('a nearby place at the same position reads "Close by"', async () => {
  const hotel = createFixturePlace({ id: 'hotel', name: { en: 'Grand Hotel' } });
  await launchApp({ guide: createGuideWithPlaces(hotel, createFixturePlace({ id: 'spa' })) });
  await openPlace('Grand Hotel');
  expect(screen.getByText('Close by')).toBeVisible();
});

test('going back from a nearby place returns to the first place', async () => {
  await launchApp();
  await openPlace('Bodrum Castle');
  await pressControl(/^Mausoleum/);
  expect(screen.getByRole('heading', { name: 'Mausoleum' })).toBeVisible();

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Bodrum Castle' })).toBeVisible();
});

test('a double tap on a nearby place opens it once', async () => {
  await launchApp();
  await openPlace('Bodrum Castle');
  const row = screen.getByRole('button', { name: /^Mausoleum/ });
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Bodrum Castle' })).toBeVisible();
});
