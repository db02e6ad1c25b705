import * as v from 'valibot';

import { createLocalizedTextSchema, localizeText } from '../../../src/lib/text/localizedText';

const schema = createLocalizedTextSchema(3);

test.each([
  ['English alone', { en: 'Bay' }],
  ['all five languages', { en: 'a', de: 'b', tr: 'c', ru: 'д', 'zh-Hans': '湾' }],
  ['the maximum length in surrogate pairs', { en: '🌊🌊🌊' }],
])('the schema accepts %s', (_description, text) => {
  expect(v.parse(schema, text)).toEqual(text);
});

test.each([
  ['text without English', { de: 'Bad' }],
  ['a blank translation', { en: 'Bay', de: ' ' }],
  ['a translation over the maximum length', { en: 'Bay', de: 'Bucht' }],
  ['a translation that is not a string', { en: 'Bay', de: 7 }],
  ['an unknown language', { en: 'Bay', fr: 'Eau' }],
  ['a bare string', 'Bay'],
  ['null', null],
])('the schema rejects %s', (_description, text) => {
  expect(v.is(schema, text)).toBe(false);
});

test('localizeText returns the translation', () => {
  expect(localizeText({ en: 'Bay', tr: 'Koy' }, 'tr')).toBe('Koy');
});

test('localizeText falls back to English', () => {
  expect(localizeText({ en: 'Bay', tr: 'Koy' }, 'ru')).toBe('Bay');
});
