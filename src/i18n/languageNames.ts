import type { Language } from '../lib/text/languages';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  tr: 'Türkçe',
  ru: 'Русский',
  'zh-Hans': '简体中文',
};
