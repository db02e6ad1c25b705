import * as v from 'valibot';

import { clockTimeSchema, formatTimelineMinutes, parseClockTime, toClockTime } from '../../../src/lib/time/clockTime';

test.each(['00:00', '23:59'])('clockTimeSchema accepts %s', (text) => {
  expect(v.is(clockTimeSchema, text)).toBe(true);
});

test.each(['24:00', '09:60', '9:00', '09.00', '09:00:00', ''])('clockTimeSchema rejects "%s"', (text) => {
  expect(v.is(clockTimeSchema, text)).toBe(false);
});

test('parseClockTime inverts toClockTime for every minute of the day', () => {
  const minutes = Array.from({ length: 1440 }, (_, minute) => minute);

  expect(minutes.map(toClockTime).map(parseClockTime)).toEqual(minutes);
});

test.each([
  [545, '09:05'],
  [1439, '23:59'],
  [1440, '00:00 +1'],
  [2910, '00:30 +2'],
  [-10, '23:50 −1'],
])('formatTimelineMinutes(%i) is %s', (minutes, expected) => {
  expect(formatTimelineMinutes(minutes)).toBe(expected);
});
