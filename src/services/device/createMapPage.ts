import type { Language } from '../../lib/text/languages';
import { MAP_PAGE_HTML } from './mapPageHtml';

/** Yandex has no German or Chinese. `en_RU` is English with kilometres. */
const YANDEX_LANGUAGES: Record<Language, string> = {
  en: 'en_RU',
  de: 'en_RU',
  tr: 'tr_TR',
  ru: 'ru_RU',
  'zh-Hans': 'en_RU',
};

/** Returns the HTML of the map page, which loads the Yandex Maps script with `apiKey`. */
export function createMapPage(apiKey: string, language: Language): string {
  // The URL becomes the value of an HTML attribute, hence `&amp;`.
  const query = `apikey=${encodeURIComponent(apiKey)}&amp;lang=${YANDEX_LANGUAGES[language]}`;
  return MAP_PAGE_HTML.replace('{{scriptUrl}}', `https://api-maps.yandex.ru/v3/?${query}`).replace(
    '{{language}}',
    language,
  );
}
