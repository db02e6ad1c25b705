import { normalizeSearchText } from './normalizeSearchText';

/** Characters and terms past these limits are ignored. Both exceed a name plus an area and a category. */
const MAX_QUERY_LENGTH = 120;
const MAX_TERM_COUNT = 16;
/** A shorter term matches only at the start of a word, because it occurs inside too many. */
const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

/** Articles and prepositions of English, German and Russian, normalised. Turkish and Chinese have none as separate terms. */
const STOP_WORDS = new Set('the a in at on of near der die das im am bei von в на у около'.split(' '));

const CHINESE_CHARACTER = /[\u3400-\u9fff]/;
const WORD_OR_CHINESE_RUN = /[\u3400-\u9fff]+|[^\s\u3400-\u9fff]+/g;

/** Returns the normalised words of `query`. A change of script also ends a word, as in "bitez海滩". */
export function parseQueryTerms(query: string): string[] {
  const terms = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH)).match(WORD_OR_CHINESE_RUN) ?? [];
  return terms.slice(0, MAX_TERM_COUNT);
}

export function isStopWord(term: string): boolean {
  return STOP_WORDS.has(term);
}

export function isChineseTerm(term: string): boolean {
  return CHINESE_CHARACTER.test(term);
}

/** Returns the substring that a text must contain to match `term`. In the text, a space precedes every word. */
export function getRequiredSubstring(term: string): string {
  return term.length >= MIN_INFIX_LENGTH || isChineseTerm(term) ? term : ` ${term}`;
}

/** Returns the distinct spellings in `texts` that are one insertion, deletion, substitution or swap from `term`. */
export function findCorrections(term: string, texts: readonly string[]): string[] {
  if (term.length < MIN_TYPO_LENGTH) return [];
  const wordStart = isChineseTerm(term) ? '' : ' ';
  const pattern = new RegExp(`${wordStart}(${listOneEditPatterns(term).join('|')})`);
  // One edit leaves the head or the tail intact, and a substring test is much faster than the pattern.
  const middleIndex = Math.floor((term.length - 1) / 2);
  const head = wordStart + term.slice(0, middleIndex);
  const tail = term.slice(middleIndex + 1);

  const corrections = new Set<string>();
  for (const text of texts) {
    if (!text.includes(head) && !text.includes(tail)) continue;
    const correction = pattern.exec(text)?.[1];
    if (correction) corrections.add(correction.trim());
  }
  return [...corrections];
}

/** Returns patterns for the longest spellings first. A term holds only letters and digits, so it needs no escaping. */
function listOneEditPatterns(term: string): string[] {
  const insertions: string[] = [];
  const swaps: string[] = [];
  const substitutionsOrDeletions: string[] = [];
  for (let index = 0; index < term.length; index++) {
    const prefix = term.slice(0, index);
    const suffix = term.slice(index + 1);
    insertions.push(`${prefix}.${getLostLetterPattern(term[index - 1])}${term[index]}${suffix}`);
    if (suffix) swaps.push(`${prefix}${suffix[0]}${term[index]}${suffix.slice(1)}`);
    substitutionsOrDeletions.push(`${prefix}[^ ]?${getLostLetterPattern(term[index])}${suffix}`);
  }
  return [...insertions, ...swaps, ...substitutionsOrDeletions];
}

/** A typo can put a, o or u before an "e", which normalisation then removes as an umlaut spelling. */
function getLostLetterPattern(precedingLetter: string | undefined): string {
  return precedingLetter && 'aou'.includes(precedingLetter) ? 'e?' : '';
}
