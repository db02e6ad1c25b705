import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, selectTab } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createRecordingMapView, getMarkerLabels, launchMap } from '../../support/mapInteractions';

const queryFallbackMessage = () => screen.queryByText('Map needs internet');
const queryStreetMap = () => screen.queryByTestId('street-map', { includeHiddenElements: true });

describe('lazy loading', () => {
  test('the street map does not load before Map is opened', async () => {
    await launchApp();
    expect(queryStreetMap()).toBeNull();
  });

  test('the street map stays mounted while another tab is open', async () => {
    await launchMap();
    const streetMap = queryStreetMap();
    await selectTab('Plans');
    await selectTab('Map');
    expect(screen.getByTestId('street-map') === streetMap).toBe(true);
  });

  test('the street map does not load offline', async () => {
    const { MapView, renders } = createRecordingMapView();
    await launchMap({ conditions: { isOffline: true }, services: { MapView } });
    expect(renders).toEqual([]);
  });

  test('a connection that returns on another tab loads nothing', async () => {
    const app = await launchMap({ conditions: { isOffline: true } });
    await selectTab('Plans');
    await app.setConditions({ isOffline: false });
    expect(queryStreetMap()).toBeNull();
  });
});

test('a change of language loads the street map again, once Map is back on screen', async () => {
  const { MapView, getProps } = createRecordingMapView();
  await launchMap({ services: { MapView } });
  act(() => getProps().onReady());
  await selectTab('Explore');
  await pressControl('Language');
  await pressControl(/^Türkçe/, 'radio');
  expect(getProps().language).toBe('en');
  await selectTab('Harita');
  expect(getProps().language).toBe('tr');
});

describe('timeout', () => {
  test('the coastline and its pins show while the street map loads', async () => {
    await launchMap({ conditions: { hostResponse: 'slow' } });
    expect(screen.getByText('Loading map')).toBeOnTheScreen();
    expect(getMarkerLabels()).toContain('Bitez Beach');
  });

  test('any MapView that stays silent is replaced after 10 seconds', async () => {
    await launchMap({ services: { MapView: createRecordingMapView().MapView } });
    await advanceTime(9900);
    expect(queryFallbackMessage()).toBeNull();
    await advanceTime(100);
    expect(queryFallbackMessage()).toBeOnTheScreen();
  });

  test('a map that became ready does not time out', async () => {
    await launchMap();
    await advanceTime(11_000);
    expect(queryFallbackMessage()).toBeNull();
  });

  test('a retry has a timeout of its own', async () => {
    await launchMap({ conditions: { hostResponse: 'slow' } });
    await advanceTime(10_000);
    await pressControl('Try again');
    expect(screen.getByLabelText('Loading map')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('failure and recovery', () => {
  test('a refusal shows the message and the list', async () => {
    await launchMap({ conditions: { hostResponse: 'refused' } });
    expect(queryFallbackMessage()).toBeOnTheScreen();
    expect(screen.getByText('Ancient Theatre')).toBeOnTheScreen();
  });

  test('a crash after the map was ready shows the message', async () => {
    const { MapView, getProps } = createRecordingMapView();
    await launchMap({ services: { MapView } });
    act(() => getProps().onReady());
    await act(async () => getProps().onFailure());
    expect(queryFallbackMessage()).toBeOnTheScreen();
  });

  test('losing the connection replaces the street map', async () => {
    const app = await launchMap();
    await app.setConditions({ isOffline: true });
    expect(queryFallbackMessage()).toBeOnTheScreen();
    expect(queryStreetMap()).toBeNull();
  });

  test('losing the connection opens a list that was closed under the street map', async () => {
    const app = await launchMap();
    await pressControl('Show list');
    await pressControl('Hide list');
    await app.setConditions({ isOffline: true });
    expect(screen.getByTestId('map-place-list')).toBeOnTheScreen();
  });

  test('the street map loads when the connection returns', async () => {
    const app = await launchMap({ conditions: { isOffline: true } });
    await app.setConditions({ isOffline: false });
    expect(queryFallbackMessage()).toBeNull();
    expect(screen.getByTestId('street-map')).toBeOnTheScreen();
  });

  test('a retry loads the map after a refusal', async () => {
    const app = await launchMap({ conditions: { hostResponse: 'refused' } });
    await app.setConditions({ hostResponse: 'normal' });
    await pressControl('Try again');
    expect(queryFallbackMessage()).toBeNull();
  });

  test('a retry without a connection says so', async () => {
    await launchMap({ conditions: { isOffline: true } });
    await pressControl('Try again');
    expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
  });
});

test('a link that the user taps in the street map opens outside the app', async () => {
  const { MapView, getProps } = createRecordingMapView();
  const app = await launchMap({ services: { MapView } });
  await act(async () => getProps().onLinkPress('https://example.org/terms'));
  expect(app.services.urlOpener.openUrl).toHaveBeenCalledWith('https://example.org/terms');
});
