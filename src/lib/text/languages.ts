export const LANGUAGES = ['en', 'de', 'tr', 'ru', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const match = LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag));
    if (match) return match;
  }
  return 'en';
}

function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/[-_].*$/, '').toLowerCase();
}
