import { listReferences } from '../../../src/lib/guide/references';
import type { Category, Guidance, Guide, PhotoRef } from '../../../src/lib/guide/schema';
import type { PictureCatalog } from '../pictures/picture';
import type { AreaContent, PlaceContent } from './contentSchemas';
import type { Content } from './readContent';
import { getValidValues } from './readEntries';
import { computeRoute } from './routes';

const CATEGORIES_WITH_AREA_GUIDANCE: readonly Category[] = ['beach', 'bay'];

/** Converts error-free content to the bundle's model, without the editorial fields and the unused sources. */
export function assembleGuide(content: Content, catalog: PictureCatalog): Guide {
  const areas = getValidValues(content.areas);
  const places = getValidValues(content.places);
  const areasById = new Map(areas.map((area) => [area.id, area]));
  const placesById = new Map(places.map((place) => [place.id, place]));
  const getPhotoRefs = (keys: string[]): PhotoRef[] => keys.flatMap((key) => catalog.get(key)?.photoRef ?? []);

  const guide: Guide = {
    areas: areas.map((area) => omitKeys(area, ['coordinateSource', 'guidance'])),
    places: places.map((place) => ({
      ...omitKeys(place, ['coordinateSource', 'coordinateLicense', 'pictures']),
      photos: getPhotoRefs(place.pictures),
      guidance: [...place.guidance, ...getInheritedGuidance(place, areasById.get(place.areaId))],
    })),
    sources: [],
    events: getValidValues(content.events),
    undatedEvents: getValidValues(content.undatedEvents),
    practicalTopics: sortByOrder(getValidValues(content.practicalTopics)).map((topic) => omitKeys(topic, ['order'])),
    itineraries: sortByOrder(getValidValues(content.itineraries)).map((itinerary) => ({
      ...omitKeys(itinerary, ['order', 'picture']),
      photo: catalog.get(itinerary.picture)?.photoRef,
      ...computeRoute(itinerary, placesById),
    })),
  };

  const sourceReferences = listReferences(guide).filter(({ targetCollection }) => targetCollection === 'sources');
  const citedSourceIds = new Set(sourceReferences.map(({ targetId }) => targetId));
  return { ...guide, sources: getValidValues(content.sources).filter(({ id }) => citedSourceIds.has(id)) };
}

function getInheritedGuidance(place: PlaceContent, area: AreaContent | undefined): Guidance[] {
  if (!area || place.isBoatOnly || !CATEGORIES_WITH_AREA_GUIDANCE.includes(place.category)) return [];
  const ownKinds = place.guidance.map(({ kind }) => kind);
  return area.guidance.filter(({ kind }) => !ownKinds.includes(kind)).map((block) => ({ ...block, areaId: area.id }));
}

/** The sort is stable, so entries with the same `order` stay sorted by id. */
function sortByOrder<Value extends { order: number }>(values: readonly Value[]): Value[] {
  return [...values].sort((first, second) => first.order - second.order);
}

function omitKeys<Value extends object, Key extends keyof Value>(value: Value, keys: readonly Key[]): Omit<Value, Key> {
  const copy = { ...value };
  for (const key of keys) delete copy[key];
  return copy;
}
