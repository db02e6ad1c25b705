export type Variant = {
  name: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
};

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } };
const TABLET = { viewport: { width: 834, height: 1112 }, safeAreaInsets: { top: 24, bottom: 20 } };
const DEFAULTS = { languageTag: 'en-GB', colorScheme: 'light', fontScale: 1 } as const;

export const VARIANTS: Variant[] = [
  { ...DEFAULTS, ...PHONE, name: 'light' },
  { ...DEFAULTS, ...PHONE, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'de', languageTag: 'de-DE' },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'tr', languageTag: 'tr-TR' },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'ru', languageTag: 'ru-RU' },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'zh', languageTag: 'zh-Hans-CN' },
  { ...DEFAULTS, ...TABLET, name: 'tablet' },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'de-large', languageTag: 'de-DE', fontScale: 2 },
  { ...DEFAULTS, ...SMALL_PHONE, name: 'ru-large', languageTag: 'ru-RU', fontScale: 2 },
];
