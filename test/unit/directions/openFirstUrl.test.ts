import { openFirstUrl } from '../../../src/lib/directions/openFirstUrl';

test('stops at the first URL that opens', async () => {
  const openUrl = jest.fn().mockRejectedValueOnce(new Error('No handler')).mockResolvedValue(undefined);
  expect(await openFirstUrl(['first:', 'second:', 'third:'], openUrl)).toBe(true);
  expect(openUrl.mock.calls).toEqual([['first:'], ['second:']]);
});

test('returns false when every URL is rejected', async () => {
  expect(await openFirstUrl(['first:', 'second:'], () => Promise.reject(new Error('No handler')))).toBe(false);
});
