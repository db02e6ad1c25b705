import { findOpeningConflict } from '../../../src/lib/checks/openingHours';

const SUNDAY = '2027-07-11';
const MONDAY = '2027-07-12';

/** Hours count from midnight of `date`, so 25 is 01:00 on the next day. */
const findConflict = (hours, date, arrivalHour, departureHour) =>
  findOpeningConflict({ sourceId: 'survey', ...hours }, date, {
    arrivalMinutes: arrivalHour * 60,
    departureMinutes: departureHour * 60,
  });

describe('daytime hours', () => {
  const hours = { closedWeekdays: ['monday'], periods: [{ opens: '09:00', closes: '17:00' }] };

  test.each([
    [9, 17, undefined],
    [8, 10, { kind: 'notYetOpen', opensMinutes: 540 }],
    [16, 18, { kind: 'closesDuringVisit', closesMinutes: 1020 }],
    [17, 18, { kind: 'alreadyClosed', closesMinutes: 1020 }],
  ])('a visit from %i to %i gives %j', (arrivalHour, departureHour, expected) => {
    expect(findConflict(hours, SUNDAY, arrivalHour, departureHour)).toEqual(expected);
  });

  test('a closed weekday overrides the period', () => {
    expect(findConflict(hours, MONDAY, 10, 11)).toEqual({ kind: 'closedThatDay', weekday: 'monday' });
  });

  test("a stop after midnight uses the next day's hours", () => {
    expect(findConflict(hours, MONDAY, 25, 26)).toEqual({ kind: 'notYetOpen', opensMinutes: 1440 + 540 });
  });

  test('a stop in a midday break gets the next opening', () => {
    const periods = [
      { opens: '13:00', closes: '17:00' },
      { opens: '09:00', closes: '12:00' },
    ];
    expect(findConflict({ periods }, SUNDAY, 12, 14)).toEqual({ kind: 'notYetOpen', opensMinutes: 780 });
  });
});

describe('overnight hours', () => {
  const hours = { closedWeekdays: ['monday'], periods: [{ opens: '22:00', closes: '04:00' }] };

  test("Sunday's period stays open into a closed Monday", () => {
    expect(findConflict(hours, SUNDAY, 25, 27)).toBeUndefined();
  });

  test("a plan that starts after midnight falls in the previous day's period", () => {
    expect(findConflict(hours, MONDAY, 3, 5)).toEqual({ kind: 'closesDuringVisit', closesMinutes: 240 });
  });

  test('a closed Monday has no period that runs into Tuesday', () => {
    expect(findConflict(hours, MONDAY, 25, 26)?.kind).toBe('notYetOpen');
  });

  test('a place that never closes has no conflict at midnight', () => {
    expect(findConflict({ periods: [{ opens: '00:00', closes: '00:00' }] }, SUNDAY, 23, 26)).toBeUndefined();
  });
});

describe('seasons', () => {
  const periods = [
    { opens: '09:00', closes: '19:00', season: { start: '04-01', end: '10-31' } },
    { opens: '09:00', closes: '17:00', season: { start: '11-01', end: '03-31' } },
  ];

  test.each([
    ['2027-01-15', 17],
    ['2027-03-31', 17],
    ['2027-04-01', 19],
    ['2027-10-31', 19],
    ['2027-11-01', 17],
  ])('on %s the place closes at %i', (date, closingHour) => {
    expect(findConflict({ periods }, date, 16, 20).closesMinutes).toBe(closingHour * 60);
  });
});

test.each([
  ['no periods', { closedWeekdays: ['monday'] }],
  ['a period for other weekdays', { periods: [{ opens: '09:00', closes: '17:00', weekdays: ['friday'] }] }],
  [
    'a period for another season',
    { periods: [{ opens: '09:00', closes: '17:00', season: { start: '11-01', end: '03-31' } }] },
  ],
])('a day with %s has unknown hours and no conflict', (_description, hours) => {
  expect(findConflict(hours, SUNDAY, 20, 21)).toBeUndefined();
});
