import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { encodeRecord } from '../../src/lib/storage/recordFormat';
import { createFixtureEvent, createFixtureMarket } from '../support/fixtureEvents';
import { fixtureGuide } from '../support/fixtureGuide';
import { pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createMemoryStorage } from '../support/memoryStorage';

const TILE_LABELS = [
  'Beaches',
  'Bays',
  'Marinas',
  'Ancient sites',
  'Viewpoints',
  'Restaurants',
  'Hotels',
  'Nightlife',
  'Wellness',
  'Services',
  'Events',
  'Day routes',
];

describe('navigation', () => {
  test('a list that was closed does not reopen after a visit to another tab', async () => {
    await launchApp();
    await pressControl('Beaches');
    await pressControl('Back');
    await selectTab('Events');
    await selectTab('Explore');
    expect(screen.getByRole('heading', { name: 'Bodrum Peninsula' })).toBeVisible();
  });

  test('Home has twelve tiles', async () => {
    await launchApp();
    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels.filter((label) => TILE_LABELS.includes(label))).toEqual(TILE_LABELS);
  });

  test('a category tile opens its own list after another category was open', async () => {
    await launchApp();
    await pressControl('Marinas');
    await pressControl('Back');
    await pressControl('Beaches');
    expect(await screen.findByText('Bitez Beach')).toBeOnTheScreen();
  });

  test.each(['Plan your day', 'Day routes'])('"%s" opens the itineraries', async (label) => {
    await launchApp();
    await pressControl(label);
    expect(await screen.findByText('Town walk')).toBeOnTheScreen();
  });

  test('the Events tile selects the Events tab', async () => {
    await launchApp();
    await pressControl('Events');
    expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
  });

  test('the search entry opens Search', async () => {
    await launchApp();
    await pressControl('Search the guide');
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('the language button changes the language at once', async () => {
    await launchApp();
    await pressControl('Language');
    await pressControl('Deutsch', 'radio');
    expect(screen.getByRole('button', { name: 'Strände' })).toBeOnTheScreen();
  });

  test('Home is usable while the plans are still loading', async () => {
    const storage = { ...createMemoryStorage(new Map()), getAllKeys: jest.fn(() => new Promise<string[]>(() => {})) };
    await launchApp({ services: { storage } });
    expect(storage.getAllKeys).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Plan your day' })).toBeOnTheScreen();
  });
});

describe('next events', () => {
  const events = [
    createFixtureEvent('event-fourth', '2027-08-01'),
    createFixtureEvent('event-ended', '2027-06-30'),
    createFixtureEvent('event-concert', '2027-07-10', { placeId: 'castle', startTime: '21:00' }),
    createFixtureMarket('event-market', 'friday', { areaId: 'bitez' }),
    createFixtureEvent('event-regatta', '2027-06-28', { endDate: '2027-07-01' }),
  ];
  const guide = { ...fixtureGuide, events };
  const getEventLabels = () =>
    screen.getAllByRole('button', { name: /^event-/ }).map((button) => button.props.accessibilityLabel);

  test('shows the next three with their dates and venues', async () => {
    await launchApp({ guide });
    expect(getEventLabels()).toEqual([
      'event-regatta, Today · Mon 28 Jun – Thu 1 Jul',
      'event-market, Tomorrow · Every week, Bitez',
      'event-concert, Sat 10 Jul · 21:00, Bodrum Castle',
    ]);
  });

  test('advances when midnight passes in Bodrum', async () => {
    const app = await launchApp({ guide });
    await app.setConditions({ fixedTime: '2027-07-01T21:00:00Z' });
    expect(getEventLabels().map((label) => label.split(',')[0])).toEqual([
      'event-market',
      'event-concert',
      'event-fourth',
    ]);
  });

  test('an event with a place opens Place Detail', async () => {
    await launchApp({ guide });
    await pressControl(/^event-concert/);
    expect(screen.getByText('Description of castle.')).toBeOnTheScreen();
  });

  test('an event without a place opens Events', async () => {
    await launchApp({ guide });
    await pressControl(/^event-market/);
    expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
  });

  test('says when there are none', async () => {
    await launchApp();
    expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  test('a favourite opens Place Detail', async () => {
    await launchApp({ storedItems: { favourites: encodeRecord(['castle']) } });
    await pressControl(/Bodrum Castle/);
    expect(screen.getByText('Description of castle.')).toBeOnTheScreen();
  });

  test('without a listed favourite, a hint says how to add one', async () => {
    await launchApp({ storedItems: { favourites: encodeRecord(['removed-place']) } });
    expect(screen.getByText('Tap the heart on any place to keep it here.')).toBeOnTheScreen();
  });
});

describe('status bar in the light theme', () => {
  // The status bar that mounted last takes effect.
  const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.style;

  test('is light over the hero', async () => {
    await launchApp();
    expect(getStatusBarStyle()).toBe('light');
  });

  test('is dark once the page scrolls', async () => {
    await launchApp();
    fireEvent.scroll(screen.getByText('Bodrum Peninsula'), { nativeEvent: { contentOffset: { y: 40 } } });
    expect(getStatusBarStyle()).toBe('dark');
  });

  test('is dark on another tab', async () => {
    await launchApp();
    await selectTab('Events');
    expect(getStatusBarStyle()).toBe('dark');
  });
});
