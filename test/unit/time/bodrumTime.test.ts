import { getBodrumDate, getBodrumInstant, getBodrumMinutes } from '../../../src/lib/time/bodrumTime';

test.each([
  ['2027-06-30T20:59:59Z', '2027-06-30'],
  ['2027-06-30T21:00:00Z', '2027-07-01'],
  ['2027-12-31T21:00:00Z', '2028-01-01'],
])('getBodrumDate at %s is %s', (instant, expected) => {
  expect(getBodrumDate(new Date(instant))).toBe(expected);
});

test.each([
  ['in winter', '2027-01-15', 540, '2027-01-15T06:00:00.000Z'],
  ['in summer', '2027-07-15', 540, '2027-07-15T06:00:00.000Z'],
  ["in the hour that the device's zone skips", '2027-03-14', 150, '2027-03-13T23:30:00.000Z'],
  ['past midnight', '2027-07-15', 1470, '2027-07-15T21:30:00.000Z'],
])('getBodrumInstant is three hours ahead of UTC %s', (_description, date, minutes, expected) => {
  expect(getBodrumInstant(date, minutes).toISOString()).toBe(expected);
});

test.each([
  ['2027-07-01T06:00:59Z', 540],
  ['2027-06-30T20:59:30Z', -1],
  ['2027-07-01T21:30:00Z', 1470],
])('getBodrumMinutes from 1 July to %s is %i', (instant, expected) => {
  expect(getBodrumMinutes('2027-07-01', new Date(instant))).toBe(expected);
});
