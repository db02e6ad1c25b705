import { WeatherRefusedError } from '../../src/lib/weather/weatherSource';
import { createOpenMeteoSource } from '../../src/services/device/openMeteoSource';
import { AIR_VALUES, createCurrentResponse, mockWeatherFetch } from '../support/recordingWeatherFetch';

const POSITION = { lat: 37.0383, lon: 27.4292 };
const { signal } = new AbortController();
const source = createOpenMeteoSource();

afterEach(() => jest.restoreAllMocks());

test('the forecast request names the position and only the displayed variables', async () => {
  const fetchMock = mockWeatherFetch();
  await source.fetchAirReading(POSITION, signal);
  expect(fetchMock).toHaveBeenCalledWith(
    'https://api.open-meteo.com/v1/forecast?latitude=37.0383&longitude=27.4292&current=temperature_2m,weather_code,is_day,wind_speed_10m,wind_direction_10m,uv_index',
    { signal, credentials: 'omit' },
  );
});

test('the marine request selects a sea cell', async () => {
  const fetchMock = mockWeatherFetch();
  await source.fetchSeaReading(POSITION, signal);
  expect(fetchMock).toHaveBeenCalledWith(
    'https://marine-api.open-meteo.com/v1/marine?latitude=37.0383&longitude=27.4292&current=sea_surface_temperature,wave_height&cell_selection=sea',
    { signal, credentials: 'omit' },
  );
});

test('parses the forecast response', async () => {
  mockWeatherFetch();
  expect(await source.fetchAirReading(POSITION, signal)).toEqual({
    temperatureCelsius: 31.6,
    weatherCode: 2,
    isDay: true,
    windSpeedKilometersPerHour: 22.3,
    windDirectionDegrees: 45,
    uvIndex: 6.2,
  });
});

test('parses the marine response', async () => {
  mockWeatherFetch();
  expect(await source.fetchSeaReading(POSITION, signal)).toEqual({ temperatureCelsius: 25.4, waveHeightMeters: 0.66 });
});

test('null and absent values become undefined', async () => {
  mockWeatherFetch({ air: () => createCurrentResponse({ temperature_2m: null, is_day: null, uv_index: 0 }) });
  expect(await source.fetchAirReading(POSITION, signal)).toEqual({ uvIndex: 0 });
});

test.each([
  ['HTML', () => new Response('<html>Hotel login</html>')],
  ['truncated JSON', () => new Response('{"current":{"temperature_2m":3')],
  ['JSON without current conditions', () => Response.json({ login: 'required' })],
  ['a string for a number', () => createCurrentResponse({ ...AIR_VALUES, temperature_2m: 'warm' })],
])('status 200 with %s is a failure, not a refusal', async (_description, air) => {
  mockWeatherFetch({ air });
  await expect(source.fetchAirReading(POSITION, signal)).rejects.not.toBeInstanceOf(WeatherRefusedError);
});

test.each([400, 429, 503])('status %s is a refusal', async (status) => {
  mockWeatherFetch({ air: () => Response.json({ error: true, reason: 'Refused' }, { status }) });
  await expect(source.fetchAirReading(POSITION, signal)).rejects.toBeInstanceOf(WeatherRefusedError);
});

test.each([
  ['3600', 3600],
  ['Thu, 01 Jul 2027 10:00:00 GMT', undefined],
])('Retry-After "%s" gives retryAfterSeconds %s', async (header, expectedSeconds) => {
  mockWeatherFetch({ air: () => new Response('', { status: 429, headers: { 'Retry-After': header } }) });
  await expect(source.fetchAirReading(POSITION, signal)).rejects.toMatchObject({ retryAfterSeconds: expectedSeconds });
});
