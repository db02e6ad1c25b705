import * as v from 'valibot';

import { countCodePoints } from './codePoints';
import type { Language } from './languages';

export type LocalizedText = { en: string } & Partial<Record<Language, string>>;

/** Returns a schema for text with required English and at most `maxLength` code points per language. */
export function createLocalizedTextSchema(maxLength: number): v.GenericSchema<LocalizedText> {
  // One check costs half as much as a pipe of three, and loading plans runs it five times for each stop.
  const textSchema = v.custom<string>(
    (input) => findTextError(input, maxLength) === undefined,
    ({ input }) => findTextError(input, maxLength)!,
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

function findTextError(input: unknown, maxLength: number): string | undefined {
  if (typeof input !== 'string') return 'Expected text (put a number in quotes)';
  if (input.trim() === '') return 'Expected non-empty text';
  if (input.length > maxLength && countCodePoints(input) > maxLength) return `Expected at most ${maxLength} characters`;
  return undefined;
}
