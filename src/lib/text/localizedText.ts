import * as v from 'valibot';

import { countCodePoints } from './codePoints';
import type { Language } from './languages';

export type LocalizedText = { en: string } & Partial<Record<Language, string>>;

/** Returns a schema for text with required English and at most `maxLength` code points per language. */
export function createLocalizedTextSchema(maxLength: number): v.GenericSchema<LocalizedText> {
  const textSchema = v.pipe(
    v.string(),
    v.check((text) => text.trim() !== '', 'Expected non-empty text'),
    v.check(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} characters`,
    ),
  );
  return v.strictObject({
    en: textSchema,
    de: v.optional(textSchema),
    tr: v.optional(textSchema),
    ru: v.optional(textSchema),
    'zh-Hans': v.optional(textSchema),
  });
}

/** Returns the text in `language`, falling back to English. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}
