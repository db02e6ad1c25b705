import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { zhCN } from 'date-fns/locale/zh-CN';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ru as getRussianPluralCategory } from 'make-plural/cardinals';

import type { Language } from '../lib/text/languages';
import { type LocalizedText, localizeText } from '../lib/text/localizedText';
import { type CalendarDate, toLocalNoon } from '../lib/time/calendarDate';
import { catalogues, type MessageKey } from './catalogues';

type DateStyle = keyof typeof catalogues.en.dateFormats;

export type Localization = {
  language: Language;
  /** Returns the message for `key`. A `count` value selects the plural form. */
  t: (key: MessageKey, values?: Record<string, string | number>) => string;
  /** Returns guide text in the current language, or in English. */
  localize: (text: LocalizedText) => string;
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  formatDuration: (minutes: number) => string;
  formatDistance: (meters: number) => string;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
};

const DATE_LOCALES = { en: enGB, de, tr, ru, 'zh-Hans': zhCN };

const i18n = new I18n(catalogues, { defaultLocale: 'en', enableFallback: true });
i18n.pluralization.register('ru', createPluralizer({ pluralizer: getRussianPluralCategory }));
// The default replaces one placeholder at a time, and so also expands a "%{name}" that a user typed into a value.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, values)),
  );

export function createLocalization(language: Language): Localization {
  const t: Localization['t'] = (key, values) => i18n.t(key, { ...values, locale: language });

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return String(Number(value.toFixed(maximumFractionDigits))).replace('.', t('units.decimalSeparator'));
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('units.minutes', { minutes });
    return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursAndMinutes', { hours, minutes });
  }

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return t('units.meters', { value: roundedMeters });
    return t('units.kilometers', { value: formatNumber(meters / 1000, meters < 10_000 ? 1 : 0) });
  }

  return {
    language,
    t,
    localize: (text) => localizeText(text, language),
    formatDate: (date, style) =>
      format(toLocalNoon(date), t(`dateFormats.${style}`), { locale: DATE_LOCALES[language] }),
    formatDuration,
    formatDistance,
    formatNumber,
  };
}
