import { downloadFile, STALL_TIMEOUT_MILLISECONDS } from '../../../src/lib/guide/downloadFile';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stalled download fails even when the client ignores the abort signal', async () => {
  const onError = jest.fn();
  downloadFile({ streamFile: () => new Promise(() => {}) }, 'guide.json', { maxBytes: 10 }).catch(onError);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MILLISECONDS);
  expect(onError).toHaveBeenCalledWith(new Error('"guide.json" stalled for 10000 ms'));
});
