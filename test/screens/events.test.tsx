import { screen } from '@testing-library/react-native';

import type { Guide } from '../../src/lib/guide/schema';
import { createFixtureEvent, createFixtureMarket } from '../support/fixtureEvents';
import { fixtureGuide } from '../support/fixtureGuide';
import { pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

const BALLET = { id: 'ballet', title: { en: 'Ballet festival' }, usualMonths: [8], sourceIds: ['survey'] };

/** Opens the Events tab on Thursday 1 July 2027, unless `fixedTime` is given. */
async function openEvents(content: Partial<Guide>, fixedTime = '2027-07-01T09:00:00Z') {
  const app = await launchApp({ guide: { ...fixtureGuide, ...content }, conditions: { fixedTime } });
  await selectTab('Events');
  return app;
}

/** Returns the list's headings, without the screen's title. */
function getListHeadings() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);
}

test('groups events under their dates in order', async () => {
  await openEvents({
    events: [
      createFixtureEvent('regatta', '2027-07-10'),
      createFixtureEvent('concert', '2027-07-02'),
      createFixtureEvent('parade', '2027-07-01'),
      createFixtureEvent('race', '2027-07-10'),
    ],
  });
  expect(getListHeadings()).toEqual(['Today · Thursday 1 July', 'Tomorrow · Friday 2 July', 'Saturday 10 July']);
});

test('a date in another year shows its year', async () => {
  await openEvents({ events: [createFixtureEvent('new-year', '2028-01-01')] });
  expect(getListHeadings()).toEqual(['Sat 1 Jan 2028']);
});

test('an event is hidden when midnight passes in Bodrum while the list is open', async () => {
  const app = await openEvents({ events: [createFixtureEvent('regatta', '2027-07-10')] }, '2027-07-10T20:59:00Z');
  expect(screen.getByText('regatta')).toBeOnTheScreen();
  await app.setConditions({ fixedTime: '2027-07-10T21:00:00Z' });
  expect(screen.queryByText('regatta')).toBeNull();
});

test('a running event is listed under Today with its range', async () => {
  await openEvents({ events: [createFixtureEvent('regatta', '2027-06-28', { endDate: '2027-07-03' })] });
  expect(getListHeadings()).toEqual(['Today · Thursday 1 July']);
  expect(screen.getByText('Mon 28 Jun – Sat 3 Jul')).toBeOnTheScreen();
});

test('a weekly market is listed once, on its next date, without a range', async () => {
  await openEvents({ events: [createFixtureMarket('market', 'tuesday', { startTime: '08:00' })] });
  expect(getListHeadings()).toEqual(['Tuesday 6 July']);
  expect(screen.getByText('08:00 · Every week')).toBeOnTheScreen();
});

test('a weekly market moves to the next week at midnight', async () => {
  const app = await openEvents({ events: [createFixtureMarket('market', 'thursday')] });
  await app.setConditions({ fixedTime: '2027-07-01T21:00:00Z' });
  expect(getListHeadings()).toEqual(['Thursday 8 July']);
});

test.each([
  ['Old harbour', { venue: { en: 'Old harbour' }, placeId: 'castle', areaId: 'bitez' }],
  ['Bodrum Castle', { placeId: 'castle', areaId: 'bitez' }],
  ['Bitez', { areaId: 'bitez' }],
])('shows the most specific venue: %s', async (expectedVenue, overrides) => {
  await openEvents({ events: [createFixtureEvent('concert', '2027-07-02', overrides)] });
  expect(screen.getByText(expectedVenue)).toBeOnTheScreen();
});

test('an event with a place opens Place Detail', async () => {
  await openEvents({ events: [createFixtureEvent('concert', '2027-07-02', { placeId: 'castle' })] });
  await pressControl(/^concert/);
  expect(screen.getByText('Description of castle.')).toBeOnTheScreen();
});

test("an event's source opens its URL", async () => {
  const { services } = await openEvents({
    events: [createFixtureEvent('concert', '2027-07-02', { sourceIds: ['survey'] })],
  });
  await pressControl('Fixture Survey, 2024 · retrieved 11 Jan 2027', 'link');
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith('https://example.org/survey');
});

test('an undated festival follows the dated events with its usual month', async () => {
  await openEvents({ events: [createFixtureEvent('regatta', '2027-10-20')], undatedEvents: [BALLET] });
  expect(getListHeadings()).toEqual(['Wednesday 20 October', 'Through the year']);
  expect(screen.getByText('Usually in August. Dates not announced')).toBeOnTheScreen();
});

test('"No upcoming events" precedes the undated festivals when every event has ended', async () => {
  await openEvents({ events: [createFixtureEvent('regatta', '2027-06-30')], undatedEvents: [BALLET] });
  expect(getListHeadings()).toEqual(['No upcoming events', 'Through the year']);
});

describe('kind filter', () => {
  const content = {
    events: [createFixtureMarket('market', 'friday'), createFixtureEvent('parade', '2027-07-01')],
    undatedEvents: [BALLET],
  };

  test('Markets hides every other event', async () => {
    await openEvents(content);
    await pressControl('Markets');
    expect(getListHeadings()).toEqual(['Tomorrow · Friday 2 July']);
  });

  test('Festivals shows the undated ones without an empty state', async () => {
    await openEvents(content);
    await pressControl('Festivals');
    expect(getListHeadings()).toEqual(['Through the year']);
  });

  test('the empty state clears a filter that matches nothing', async () => {
    await openEvents(content);
    await pressControl('Holidays');
    await pressControl('Show all events');
    expect(screen.getByText('parade')).toBeOnTheScreen();
  });

  test('the filter is kept after a visit to another tab', async () => {
    await openEvents(content);
    await pressControl('Markets');
    await selectTab('Explore');
    await selectTab('Events');
    expect(screen.getByRole('button', { name: 'Markets' })).toBeSelected();
  });

  test('opening an event from Home clears the filter', async () => {
    await openEvents(content);
    await pressControl('Markets');
    await selectTab('Explore');
    await pressControl(/^parade/);
    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
  });
});
