import { readFileSync } from 'node:fs';

import { countCodePoints } from '../../../src/lib/text/codePoints';
import { LANGUAGES } from '../../../src/lib/text/languages';

const STORE_LOCALES = {
  en: { appStore: 'en-US', googlePlay: 'android/en-US' },
  de: { appStore: 'de-DE', googlePlay: 'android/de-DE' },
  tr: { appStore: 'tr', googlePlay: 'android/tr-TR' },
  ru: { appStore: 'ru', googlePlay: 'android/ru-RU' },
  'zh-Hans': { appStore: 'zh-Hans', googlePlay: 'android/zh-CN' },
};

describe.each(LANGUAGES)('store text in %s', (language) => {
  const readField = (store: 'appStore' | 'googlePlay', field: string) =>
    readFileSync(`fastlane/metadata/${STORE_LOCALES[language][store]}/${field}.txt`, 'utf8').trim();

  test.each([
    ['appStore', 'name', 30],
    ['appStore', 'subtitle', 30],
    ['appStore', 'description', 4000],
    ['googlePlay', 'title', 30],
    ['googlePlay', 'short_description', 80],
    ['googlePlay', 'full_description', 4000],
  ] as const)('%s %s has 1 to %i characters', (store, field, maxLength) => {
    const length = countCodePoints(readField(store, field));

    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThanOrEqual(maxLength);
  });

  test('the App Store keywords have at most 100 bytes', () => {
    expect(Buffer.byteLength(readField('appStore', 'keywords'))).toBeLessThanOrEqual(100);
  });

  test('both stores have the same name and description', () => {
    expect(readField('googlePlay', 'title')).toBe(readField('appStore', 'name'));
    expect(readField('googlePlay', 'full_description')).toBe(readField('appStore', 'description'));
  });
});
