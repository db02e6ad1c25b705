import { normalizeSearchText } from './normalizeSearchText';

type Link = { title: string; url: string };

export type LinkIndex<Entry> = readonly { entry: Entry; searchText: string }[];

/** Returns `entries` with their titles and URLs normalized for `searchLinks`. */
export function createLinkIndex<Entry extends Link>(entries: readonly Entry[]): LinkIndex<Entry> {
  return entries.map((entry) => ({ entry, searchText: normalizeSearchText(`${entry.title} ${entry.url}`) }));
}

/** Returns the entries whose title or URL contains every word of `query`. A blank query matches all. */
export function searchLinks<Entry>(linkIndex: LinkIndex<Entry>, query: string): Entry[] {
  const words = normalizeSearchText(query).split(' ');
  return linkIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ entry }) => entry);
}
