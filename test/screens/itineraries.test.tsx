import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { doubleTap } from '../support/planInteractions';

async function launchItineraryList() {
  const app = await launchApp();
  await pressControl(/^Plan your day/);
  return app;
}

const getListedTitles = () => screen.queryAllByText(/^(Town walk|Beach drive)$/).map((text) => text.props.children);

test('a card shows the total time and the stop count', async () => {
  await launchItineraryList();
  expect(screen.getByRole('button', { name: /^Town walk/ })).toHaveTextContent(/2.h 36.min.*3 stops/);
});

test('"Full day" includes the half days', async () => {
  await launchItineraryList();
  await pressControl('Full day');
  expect(getListedTitles()).toEqual(['Town walk', 'Beach drive']);
});

test('the area filter matches the start area', async () => {
  await launchItineraryList();
  await pressControl(/^Start area/);
  await pressControl('Bitez', 'radio');
  expect(getListedTitles()).toEqual(['Beach drive']);
});

test('"Reset filters" brings every itinerary back', async () => {
  await launchItineraryList();
  await pressControl('Half day');
  await pressControl('Drive');
  await pressControl('Reset filters');
  expect(getListedTitles()).toHaveLength(2);
});

test('the detail shows the legs and the total', async () => {
  await launchItineraryList();
  await pressControl(/^Town walk/);
  expect(screen.getByText('approx. 15 min · 1.1 km')).toBeOnTheScreen();
  expect(screen.getByText('Total 2 h 36 min · 3 stops')).toBeOnTheScreen();
});

test("the detail shows the change warning with the oldest of its stops' check dates", async () => {
  await launchItineraryList();
  await pressControl(/^Town walk/);
  expect(screen.getByText(/may change/)).toBeOnTheScreen();
  expect(screen.getByText('Last checked 3 May 2026')).toBeOnTheScreen();
});

test('a double tap on "Use this plan" starts one draft', async () => {
  const app = await launchItineraryList();
  await pressControl(/^Town walk/);
  await doubleTap('Use this plan');
  expect([...app.storedItems.keys()].filter((key) => key.startsWith('draft:'))).toHaveLength(1);
});

test('a double tap on a stop opens its place once', async () => {
  await launchItineraryList();
  await pressControl(/^Town walk/);
  await doubleTap(/Mausoleum/);
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Use this plan' })).toBeOnTheScreen();
});
