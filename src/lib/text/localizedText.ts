import * as v from 'valibot';

import { countCodePoints } from './codePoints';
import type { Language } from './languages';

/** Returns a schema for text with required English and at most `maxLength` code points per language. */
export function createLocalizedTextSchema(maxLength: number) {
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

export type LocalizedText = v.InferOutput<ReturnType<typeof createLocalizedTextSchema>>;

/** Returns the text in `language`, falling back to English. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}
