import type { Language } from '../text/languages';
import { type LocalizedText, localizeText } from '../text/localizedText';

/** Returns a copy of `entries` in the alphabetical order of `language`. */
export function sortByName<Entry extends { name: LocalizedText }>(
  entries: readonly Entry[],
  language: Language,
): Entry[] {
  const collator = new Intl.Collator(language);
  return [...entries].sort((first, second) =>
    collator.compare(localizeText(first.name, language), localizeText(second.name, language)),
  );
}
