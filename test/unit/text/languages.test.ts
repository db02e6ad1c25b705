import { selectLanguage } from '../../../src/lib/text/languages';

test.each([
  [['de-AT'], 'de'],
  [['TR_tr'], 'tr'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['fr-FR', 'ru-RU', 'en-US'], 'ru'],
  [['trv'], 'en'],
  [[], 'en'],
])('selectLanguage(%j) is %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
