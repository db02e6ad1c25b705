import { createReadingCache } from '../../../src/lib/weather/readingCache';
import { WeatherRefusedError } from '../../../src/lib/weather/weatherSource';

const getInstant = (minutes: number) => new Date(Date.parse('2027-07-01T09:00:00Z') + minutes * 60_000);

function createCache(respond: () => Promise<string>) {
  const fetchReading = jest.fn((_signal: AbortSignal) => respond());
  const cache = createReadingCache(fetchReading);
  return { cache, fetchReading, refreshAtMinute: (minutes: number) => cache.getState().refresh(getInstant(minutes)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a reading', 30, () => Promise.resolve('sunny')],
  ['a failure', 2, () => Promise.reject(new Error('Network request failed'))],
  ['a refusal', 30, () => Promise.reject(new WeatherRefusedError(503))],
  ['a refusal with a short Retry-After', 30, () => Promise.reject(new WeatherRefusedError(429, 60))],
  ['a refusal with a long Retry-After', 120, () => Promise.reject(new WeatherRefusedError(429, 7200))],
])('after %s the next request is sent at minute %s', async (_description, expectedMinute, respond) => {
  const { fetchReading, refreshAtMinute } = createCache(respond);
  await refreshAtMinute(0);
  await refreshAtMinute(expectedMinute - 1);
  expect(fetchReading).toHaveBeenCalledTimes(1);
  await refreshAtMinute(expectedMinute);
  expect(fetchReading).toHaveBeenCalledTimes(2);
});

test('a reading is requested again after the clock is set back', async () => {
  const { fetchReading, refreshAtMinute } = createCache(async () => 'sunny');
  await refreshAtMinute(0);
  await refreshAtMinute(-60);
  expect(fetchReading).toHaveBeenCalledTimes(2);
});

test('concurrent refreshes send one request', async () => {
  const { fetchReading, refreshAtMinute } = createCache(async () => 'sunny');
  await Promise.all([refreshAtMinute(0), refreshAtMinute(0)]);
  expect(fetchReading).toHaveBeenCalledTimes(1);
});

test('a source that ignores its signal fails after 10 seconds', async () => {
  const { cache, refreshAtMinute } = createCache(() => new Promise(() => {}));
  void refreshAtMinute(0);
  await jest.advanceTimersByTimeAsync(9999);
  expect(cache.getState().entry).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(cache.getState().entry?.status).toBe('failed');
});

test('the timeout aborts the request', async () => {
  const { fetchReading, refreshAtMinute } = createCache(() => new Promise(() => {}));
  void refreshAtMinute(0);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(fetchReading.mock.calls[0][0].aborted).toBe(true);
});

test('a response cancels the timeout', async () => {
  await createCache(async () => 'sunny').refreshAtMinute(0);
  expect(jest.getTimerCount()).toBe(0);
});
