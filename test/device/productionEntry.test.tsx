import { screen } from '@testing-library/react-native';

import { pressControl, selectTab } from '../support/interactions';
import { ITINERARY, loadProductionEntry, mountRootComponent, openItineraryDraft } from '../support/productionEntry';

const RootComponent = loadProductionEntry({ EXPO_PUBLIC_YANDEX_MAPS_KEY: '', EXPO_PUBLIC_GUIDE_URL: '' });
const storage = jest.requireMock('@react-native-async-storage/async-storage');

beforeEach(async () => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await storage.clear();
});

test('the production entry reaches Home', async () => {
  await mountRootComponent(RootComponent);

  expect(screen.getByRole('button', { name: 'Plan your day' })).toBeOnTheScreen();
});

test('a plan saved from a built-in day route is listed after a restart', async () => {
  await mountRootComponent(RootComponent);
  await openItineraryDraft();
  await pressControl('Save');

  screen.unmount();
  await mountRootComponent(RootComponent);
  await selectTab('Plans');

  expect(await screen.findByText(ITINERARY.title.en)).toBeOnTheScreen();
  const storedKeys = await storage.getAllKeys();
  expect(storedKeys).toEqual([expect.stringMatching(/^plan:/)]);
});

test('without a Yandex key the map shows its offline view and creates no WebView', async () => {
  await mountRootComponent(RootComponent);

  await selectTab('Map');

  expect(await screen.findByText('Map needs internet')).toBeOnTheScreen();
  expect(screen.queryByTestId('webView', { includeHiddenElements: true })).toBeNull();
});
