const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`\u02bc\u2018\u2019]/g;
const UMLAUT_DIGRAPH = /([aou])e/g;
/** Anything but a digit, a line feed, or a letter of an alphabet or of Chinese. */
const SEPARATORS = /[^a-z0-9\n\u00f8-\u1fff\u3400-\u9fff]+/g;

/**
 * Folds `text` so that spellings of one word compare equal: "Gümüşlük", "GUMUSLUK" and "Guemuesluek" all give
 * "gumusluk". Each run of spaces, punctuation and symbols becomes one space; line feeds are kept.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .replace(UMLAUT_DIGRAPH, '$1')
    .replace(SEPARATORS, ' ');
}
