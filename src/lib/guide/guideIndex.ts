import type { Area, Guide, Itinerary, Place, Source } from './schema';

/** A guide with its entries keyed by id. */
export type GuideIndex = {
  guide: Guide;
  placesById: ReadonlyMap<string, Place>;
  areasById: ReadonlyMap<string, Area>;
  sourcesById: ReadonlyMap<string, Source>;
  itinerariesById: ReadonlyMap<string, Itinerary>;
};

export function createGuideIndex(guide: Guide): GuideIndex {
  return {
    guide,
    placesById: indexById(guide.places),
    areasById: indexById(guide.areas),
    sourcesById: indexById(guide.sources),
    itinerariesById: indexById(guide.itineraries),
  };
}

/** Returns Bodrum town, or the first area of a guide that lacks it. */
export function getDefaultArea(guideIndex: GuideIndex): Area {
  return guideIndex.areasById.get('bodrum-town') ?? guideIndex.guide.areas[0]!;
}

function indexById<Entry extends { id: string }>(entries: readonly Entry[]): Map<string, Entry> {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) entriesById.set(entry.id, entry);
  return entriesById;
}
