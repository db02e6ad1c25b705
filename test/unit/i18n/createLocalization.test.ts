import { catalogues } from '../../../src/i18n/catalogues';
import { createLocalization } from '../../../src/i18n/createLocalization';
import { LANGUAGES } from '../../../src/lib/text/languages';

describe('t', () => {
  test.each([
    ['en', 0, '0 stops'],
    ['en', 1, '1 stop'],
    ['de', 1, '1 Stopp'],
    ['de', 2, '2 Stopps'],
    ['tr', 1, '1 durak'],
    ['tr', 2, '2 durak'],
    ['ru', 0, '0 остановок'],
    ['ru', 1, '1 остановка'],
    ['ru', 2, '2 остановки'],
    ['ru', 5, '5 остановок'],
    ['ru', 11, '11 остановок'],
    ['ru', 21, '21 остановка'],
    ['zh-Hans', 1, '1站'],
  ] as const)('selects the %s plural form for %i', (language, count, expected) => {
    expect(createLocalization(language).t('timeline.stopCount', { count })).toBe(expected);
  });

  test('keeps the language of each instance', () => {
    const english = createLocalization('en');
    createLocalization('de');

    expect(english.t('common.close')).toBe('Close');
  });

  test.each(['$& $1 $$', '<b>&amp;</b>', '100%'])('inserts the value %s unchanged', (name) => {
    expect(createLocalization('en').t('common.addFavourite', { name })).toBe(`Add ${name} to favourites`);
  });

  test('does not expand a placeholder inside a value', () => {
    const text = createLocalization('en').t('timeline.leaveBy', { area: '%{time}', time: '08:40' });

    expect(text).toBe('Leave %{time} by 08:40');
  });

  test('falls back to English for a message that a catalogue lacks', () => {
    jest.isolateModules(() => {
      jest.doMock('../../../src/i18n/catalogues', () => ({ catalogues: { en: catalogues.en, de: {} } }));
      const german = require('../../../src/i18n/createLocalization').createLocalization('de');

      expect(german.t('common.close')).toBe('Close');
    });
  });
});

test('localize falls back to English', () => {
  expect(createLocalization('zh-Hans').localize({ en: 'Castle', de: 'Burg' })).toBe('Castle');
});

describe('formatDate', () => {
  test.each([
    ['en', 'Monday 1 March'],
    ['de', 'Montag, 1. März'],
    ['tr', '1 Mart Pazartesi'],
    ['ru', 'понедельник, 1 марта'],
    ['zh-Hans', '3月1日 星期一'],
  ] as const)("keeps the calendar day in %s, whatever the device's zone", (language, expected) => {
    expect(createLocalization(language).formatDate('2027-03-01', 'weekdayLong')).toBe(expected);
  });

  test('names a Russian month alone in the nominative', () => {
    expect(createLocalization('ru').formatDate('2027-03-01', 'month')).toBe('март');
  });

  test.each(LANGUAGES)('has a valid %s pattern for every style', (language) => {
    for (const style of Object.keys(catalogues.en.dateFormats)) {
      expect(() => createLocalization(language).formatDate('2027-12-31', style)).not.toThrow();
    }
  });
});

test.each([
  ['en', 0, '0\u00a0min'],
  ['en', 59, '59\u00a0min'],
  ['en', 60, '1\u00a0h'],
  ['en', 1505, '25\u00a0h 5\u00a0min'],
  ['de', 90, '1\u00a0Std. 30\u00a0Min.'],
  ['zh-Hans', 90, '1小时30分钟'],
] as const)('formatDuration in %s gives %i minutes as %s', (language, minutes, expected) => {
  expect(createLocalization(language).formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en', 434, '430\u00a0m'],
  ['en', 996, '1\u00a0km'],
  ['en', 1260, '1.3\u00a0km'],
  ['en', 12_600, '13\u00a0km'],
  ['de', 1260, '1,3\u00a0km'],
  ['ru', 1260, '1,3\u00a0км'],
] as const)('formatDistance in %s gives %i metres as %s', (language, meters, expected) => {
  expect(createLocalization(language).formatDistance(meters)).toBe(expected);
});

test('formatNumber gives a small negative value as 0', () => {
  expect(createLocalization('en').formatNumber(-0.2)).toBe('0');
});
