import { CATEGORIES, type Guide, type Place } from '../guide/schema';
import { CATEGORY_VOCABULARY } from './categoryVocabulary';
import { normalizeSearchText } from './normalizeSearchText';
import { findCorrections, getRequiredSubstring, isChineseTerm, isStopWord, parseQueryTerms } from './searchTerms';

type SearchEntry = {
  place: Place;
  /** The normalised names and aliases, each between two `NAME_DELIMITER`s. */
  names: string;
  /** `names`, then the normalised names of the area and the category. */
  text: string;
};

/** Entries are ordered by name length, so that the shorter of two equally good names ranks first. */
export type SearchIndex = { entries: readonly SearchEntry[] };

type Match = { place: Place; penalty: number };

const NAME_DELIMITER = ' \n ';

/** What a term adds to a match's penalty, by where it is found. A query that is a whole name has no penalty. */
const TERM_PENALTIES = { nameWord: 1, nameWordStart: 2, insideNameWord: 3, areaOrCategory: 100 };
/** For a name that starts with the query. It is below any term penalty, so it only breaks ties. */
const NAME_START_BONUS = 0.5;

export function createSearchIndex({ places, areas }: Pick<Guide, 'places' | 'areas'>): SearchIndex {
  const areaTexts = new Map(areas.map((area) => [area.id, normalizeNames(Object.values(area.name))]));
  const categoryTexts = new Map(
    CATEGORIES.map((category) => [category, normalizeNames([CATEGORY_VOCABULARY[category]])]),
  );
  const entries = places.map((place) => {
    const names = normalizeNames([...Object.values(place.name), ...(place.aliases ?? [])]);
    return { place, names, text: names + (areaTexts.get(place.areaId) ?? '') + categoryTexts.get(place.category) };
  });
  return { entries: entries.sort((first, second) => first.place.name.en.length - second.place.name.en.length) };
}

/**
 * Returns the places that match every word of `query`, best first. When nothing matches exactly, stop words are
 * ignored and one typo is forgiven. A query without a letter or digit returns no places.
 */
export function searchPlaces({ entries }: SearchIndex, query: string): Place[] {
  const matches = findMatchesWithFallbacks(entries, parseQueryTerms(query));
  matches.sort((first, second) => first.penalty - second.penalty);
  return [...new Set(matches.map((match) => match.place))];
}

function findMatchesWithFallbacks(entries: readonly SearchEntry[], terms: string[]): Match[] {
  if (terms.length === 0) return [];
  const exactMatches = findMatches(entries, terms);
  if (exactMatches.length > 0) return exactMatches;

  if (terms.some(isStopWord)) {
    const keywords = terms.filter((term) => !isStopWord(term));
    return findMatchesWithFallbacks(entries, keywords);
  }
  if (terms.some(isChineseTerm)) {
    // Chinese has no spaces, so one term may hold several words, such as an area and a category.
    const splitTerms = terms.flatMap((term) => (isChineseTerm(term) ? [...term] : term));
    const characterMatches = findMatches(entries, splitTerms);
    if (characterMatches.length > 0) return characterMatches;
  }
  return findMatchesWithTypo(entries, terms);
}

function normalizeNames(names: string[]): string {
  return normalizeSearchText(NAME_DELIMITER + [...new Set(names)].join(NAME_DELIMITER) + NAME_DELIMITER);
}

function filterEntries(entries: readonly SearchEntry[], terms: string[]): readonly SearchEntry[] {
  return terms
    .map(getRequiredSubstring)
    .reduce((remaining, substring) => remaining.filter((entry) => entry.text.includes(substring)), entries);
}

function findMatches(entries: readonly SearchEntry[], terms: string[]): Match[] {
  const nameStart = NAME_DELIMITER + terms.join(' ');
  const wholeName = nameStart + NAME_DELIMITER;
  return filterEntries(entries, terms).map(({ place, names }) => {
    if (names.includes(wholeName)) return { place, penalty: 0 };
    const penalty = terms.reduce((sum, term) => sum + getTermPenalty(names, term), 0);
    return { place, penalty: names.includes(nameStart) ? penalty - NAME_START_BONUS : penalty };
  });
}

/** Tries each term as the misspelt one. A place appears once for each correction that it matches. */
function findMatchesWithTypo(entries: readonly SearchEntry[], terms: string[]): Match[] {
  return terms.flatMap((term, typoIndex) => {
    const termsBefore = terms.slice(0, typoIndex);
    const termsAfter = terms.slice(typoIndex + 1);
    const candidates = filterEntries(entries, [...termsBefore, ...termsAfter]);
    if (candidates.length === 0) return [];
    const corrections = findCorrections(
      term,
      candidates.map((entry) => entry.text),
    );
    return corrections.flatMap((correction) => findMatches(candidates, [...termsBefore, correction, ...termsAfter]));
  });
}

function getTermPenalty(names: string, term: string): number {
  if (!names.includes(term)) return TERM_PENALTIES.areaOrCategory;
  if (names.includes(` ${term} `)) return TERM_PENALTIES.nameWord;
  return names.includes(` ${term}`) ? TERM_PENALTIES.nameWordStart : TERM_PENALTIES.insideNameWord;
}
