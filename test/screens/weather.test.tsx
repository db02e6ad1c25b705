import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { deviceClock } from '../../src/services/device/deviceClock';
import { createOpenMeteoSource } from '../../src/services/device/openMeteoSource';
import { advanceTime, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { AIR_VALUES, createCurrentResponse, mockWeatherFetch } from '../support/recordingWeatherFetch';

const HEADLINE = '32°C · Partly cloudy';
const CREDIT_LABEL = 'Weather data by Open-Meteo.com';
const LOADING_LABEL = 'Loading the weather';

const neverRespond = () => new Promise<Response>(() => {});
const respondWithRefusal = () => Response.json({ error: true, reason: 'Limit exceeded' }, { status: 429 });
const respondWithStalledBody = () => Object.assign(new Response(), { json: () => new Promise(() => {}) });

/** Launches at 09:00 UTC with the real source on a recording `fetch`. */
async function launchWithOpenMeteo(responders = {}, conditions = {}) {
  const fetchMock = mockWeatherFetch(responders);
  const app = await launchApp({ services: { weather: createOpenMeteoSource() }, conditions });
  return {
    ...app,
    fetchMock,
    setTime: (time: string) => app.setConditions({ fixedTime: `2027-07-01T${time}:00Z` }),
    getForecastRequestCount: () => fetchMock.mock.calls.filter(([url]) => String(url).includes('/forecast')).length,
  };
}

function expectNoStrip() {
  expect(screen.queryByLabelText(CREDIT_LABEL)).toBeNull();
  expect(screen.queryByLabelText(LOADING_LABEL)).toBeNull();
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('shows temperature, conditions, wind, UV, sea temperature and waves', async () => {
    await launchWithOpenMeteo();
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
    for (const label of ['Wind NE: 22 km/h', 'UV: 6', 'Sea: 25°C', 'Waves: 0.7 m']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the credit opens open-meteo.com', async () => {
    const { services } = await launchApp();
    await pressControl(CREDIT_LABEL, 'link');
    expect(services.urlOpener.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  test('the requests carry the area centre and a fixed offshore position', async () => {
    const { fetchMock } = await launchWithOpenMeteo();
    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([
      expect.stringContaining('forecast?latitude=37.0383&longitude=27.4292&'),
      expect.stringContaining('marine?latitude=36.96&longitude=27.38&'),
    ]);
  });

  test('a null value is left out, not shown as 0', async () => {
    await launchWithOpenMeteo({
      air: () =>
        createCurrentResponse({ ...AIR_VALUES, temperature_2m: null, uv_index: null, wind_direction_10m: null }),
      sea: () => createCurrentResponse({ sea_surface_temperature: null, wave_height: null }),
    });
    expect(screen.getByText('Partly cloudy')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind: 22 km/h')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(UV|Sea|Waves):/)).toBeNull();
  });

  test('a real 0 is shown', async () => {
    await launchWithOpenMeteo({ air: () => createCurrentResponse({ ...AIR_VALUES, uv_index: 0 }) });
    expect(screen.getByLabelText('UV: 0')).toBeOnTheScreen();
  });

  test('an unknown weather code leaves the temperature without a condition', async () => {
    await launchWithOpenMeteo({ air: () => createCurrentResponse({ ...AIR_VALUES, weather_code: 42 }) });
    expect(screen.getByText('32°C')).toBeOnTheScreen();
  });

  test.each([
    ['is refused', respondWithRefusal],
    ['is pending', neverRespond],
  ])('the forecast shows alone when the marine request %s', async (_description, sea) => {
    await launchWithOpenMeteo({ sea });
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Sea|Waves):/)).toBeNull();
  });
});

describe('failures', () => {
  test.each([
    ['status 429', respondWithRefusal],
    ['HTML with status 200', () => new Response('<html>Hotel login</html>')],
    ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ])('%s hides the strip', async (_description, air) => {
    await launchWithOpenMeteo({ air });
    expectNoStrip();
  });

  test('responses without any value hide the strip', async () => {
    const respondWithNulls = () => createCurrentResponse({ temperature_2m: null, wave_height: null });
    await launchWithOpenMeteo({ air: respondWithNulls, sea: respondWithNulls });
    expectNoStrip();
  });

  test('a stalled body hides the strip after 10 seconds', async () => {
    await launchWithOpenMeteo({ air: respondWithStalledBody });
    expect(screen.getByLabelText(LOADING_LABEL)).toBeOnTheScreen();
    await advanceTime(10_000);
    expectNoStrip();
  });

  test('a silent source hides the strip after 10 seconds', async () => {
    await launchApp({ conditions: { hostResponse: 'slow' } });
    expect(screen.getByLabelText(LOADING_LABEL)).toBeOnTheScreen();
    await advanceTime(10_000);
    expectNoStrip();
  });

  test('offline, nothing is requested', async () => {
    const { fetchMock } = await launchWithOpenMeteo({}, { isOffline: true });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('losing the connection hides the strip', async () => {
    const app = await launchWithOpenMeteo();
    await app.setConditions({ isOffline: true });
    expectNoStrip();
  });
});

describe('cache', () => {
  test('a reconnection within 30 minutes shows the cached reading', async () => {
    const app = await launchWithOpenMeteo();
    await app.setConditions({ isOffline: true });
    await app.setTime('09:29');
    await app.setConditions({ isOffline: false });
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
    expect(app.getForecastRequestCount()).toBe(1);
  });

  test('the reading is replaced when the clock reports that 30 minutes have passed', async () => {
    const air = jest.fn(() => createCurrentResponse(AIR_VALUES));
    const app = await launchWithOpenMeteo({ air });
    air.mockImplementation(() => createCurrentResponse({ ...AIR_VALUES, weather_code: 63 }));
    await app.setTime('09:30');
    expect(screen.getByText('32°C · Rain')).toBeOnTheScreen();
  });

  test('returning to the foreground an hour later requests a new reading', async () => {
    const air = jest.fn(() => createCurrentResponse(AIR_VALUES));
    mockWeatherFetch({ air });
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await launchApp({ services: { weather: createOpenMeteoSource(), clock: deviceClock } });
    // Timers do not run in the background, so only the system time moves.
    jest.setSystemTime(Date.now() + 3_600_000);
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(air).toHaveBeenCalledTimes(2);
  });

  test('an expired reading is not shown while its replacement is pending', async () => {
    const app = await launchWithOpenMeteo();
    app.fetchMock.mockImplementation(neverRespond);
    await app.setTime('15:00');
    expect(screen.queryByText(HEADLINE)).toBeNull();
  });

  test('a reconnection retries a failed request at once', async () => {
    const air = jest
      .fn(async () => createCurrentResponse(AIR_VALUES))
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    const app = await launchWithOpenMeteo({ air });
    await app.setConditions({ isOffline: true });
    await app.setConditions({ isOffline: false });
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });

  test('a reconnection does not retry a refused request', async () => {
    const app = await launchWithOpenMeteo({ air: respondWithRefusal });
    await app.setConditions({ isOffline: true });
    await app.setConditions({ isOffline: false });
    expect(app.getForecastRequestCount()).toBe(1);
  });

  test('an expired reading is not requested until Home is shown again', async () => {
    const app = await launchWithOpenMeteo();
    await selectTab('Events');
    await app.setTime('11:00');
    expect(app.getForecastRequestCount()).toBe(1);
    await selectTab('Explore');
    expect(app.getForecastRequestCount()).toBe(2);
  });
});
