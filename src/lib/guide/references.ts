import type { Guide } from './schema';

export type CollectionName = keyof Guide;

/** A `Guide`, or unvalidated entries of which only the ids are known to be well-formed. */
export type GuideEntries = Record<CollectionName, readonly { id: string }[]>;

/** The location of a value, such as `['places', 3, 'guidance', 0, 'sourceIds', 1]`. */
type GuidePath = [collection: CollectionName, entryIndex: number, ...fieldPath: (string | number)[]];

export type GuideReference = { path: GuidePath; targetCollection: CollectionName; targetId: string };
export type GuideReferenceError = { path: GuidePath; message: string };

export const COLLECTION_NAMES = [
  'areas',
  'places',
  'sources',
  'events',
  'undatedEvents',
  'practicalTopics',
  'itineraries',
] as const satisfies readonly CollectionName[];

/** A field with one of these names holds an id or a list of ids, at any depth of an entry. */
const TARGET_COLLECTION_BY_FIELD = new Map<string, CollectionName>([
  ['areaId', 'areas'],
  ['startAreaId', 'areas'],
  ['placeId', 'places'],
  ['sourceId', 'sources'],
  ['sourceIds', 'sources'],
]);

/** Returns every duplicate id, then every reference to an id that the guide does not hold. */
export function findReferenceErrors(guide: GuideEntries): GuideReferenceError[] {
  const errors: GuideReferenceError[] = [];
  const idsByCollection = new Map<CollectionName, Set<string>>();

  for (const collection of COLLECTION_NAMES) {
    const ids = new Set<string>();
    guide[collection].forEach(({ id }, entryIndex) => {
      if (ids.has(id)) {
        errors.push({ path: [collection, entryIndex, 'id'], message: `Duplicate id "${id}" in ${collection}` });
      }
      ids.add(id);
    });
    idsByCollection.set(collection, ids);
  }

  for (const { path, targetCollection, targetId } of listReferences(guide)) {
    if (!idsByCollection.get(targetCollection)?.has(targetId)) {
      errors.push({ path, message: `Unknown id "${targetId}": no such entry in ${targetCollection}` });
    }
  }
  return errors;
}

/** Returns every reference from one entry to another. */
export function listReferences(guide: GuideEntries): GuideReference[] {
  const references: GuideReference[] = [];

  function visitValue(value: unknown, path: GuidePath, targetCollection?: CollectionName): void {
    if (typeof value === 'string' && targetCollection) {
      references.push({ path, targetCollection, targetId: value });
    } else if (Array.isArray(value)) {
      value.forEach((item, index) => visitValue(item, [...path, index], targetCollection));
    } else if (typeof value === 'object' && value !== null) {
      for (const [field, fieldValue] of Object.entries(value)) {
        visitValue(fieldValue, [...path, field], TARGET_COLLECTION_BY_FIELD.get(field));
      }
    }
  }

  for (const collection of COLLECTION_NAMES) {
    guide[collection].forEach((entry, entryIndex) => visitValue(entry, [collection, entryIndex]));
  }
  return references;
}
