import { addCalendarDays, getWeekday, isCalendarDate, toLocalNoon } from '../../../src/lib/time/calendarDate';

test.each(['2027-01-01', '2028-02-29'])('isCalendarDate accepts %s', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '01.07.2027', '2027-07-01T00:00', ''])(
  'isCalendarDate rejects "%s"',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-06', 2, '2027-11-08'],
])('addCalendarDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-11', 'monday'],
  ['2027-01-17', 'sunday'],
])('getWeekday(%s) is %s', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test("toLocalNoon has the date's fields in the device's zone", () => {
  expect(toLocalNoon('2027-06-01')).toEqual(new Date(2027, 5, 1, 12));
});
