import { findReferenceErrors } from '../../../src/lib/guide/references';

const GUIDE = {
  areas: [{ id: 'bitez' }],
  places: [{ id: 'beach', areaId: 'bitez', sourceIds: ['survey'] }],
  sources: [{ id: 'survey' }],
  events: [],
  undatedEvents: [],
  practicalTopics: [],
  itineraries: [],
};

it('finds no error when every reference resolves', () => {
  expect(findReferenceErrors(GUIDE)).toEqual([]);
});

it('reports the second entry with an id', () => {
  expect(findReferenceErrors({ ...GUIDE, areas: [{ id: 'bitez' }, { id: 'bitez' }] })).toEqual([
    { path: ['areas', 1, 'id'], message: 'Duplicate id "bitez" in areas' },
  ]);
});

it('allows the same id in two collections', () => {
  expect(findReferenceErrors({ ...GUIDE, events: [{ id: 'bitez' }] })).toEqual([]);
});

it.each([
  ['places', ['areaId'], { areaId: 'survey' }],
  ['places', ['guidance', 0, 'sourceIds', 1], { guidance: [{ sourceIds: ['survey', 'lost'] }] }],
  ['places', ['facilities', 0, 'sourceId'], { facilities: [{ sourceId: 'lost' }] }],
  ['places', ['openingHours', 'sourceId'], { openingHours: { sourceId: 'lost' } }],
  ['events', ['placeId'], { placeId: 'lost' }],
  ['undatedEvents', ['sourceIds', 0], { sourceIds: ['lost'] }],
  ['practicalTopics', ['sourceIds', 0], { sourceIds: ['lost'] }],
  ['itineraries', ['startAreaId'], { startAreaId: 'lost' }],
  ['itineraries', ['stops', 0, 'placeId'], { stops: [{ placeId: 'lost' }] }],
])('reports an unknown id in %s at %j', (collection, fieldPath, fields) => {
  const errors = findReferenceErrors({ ...GUIDE, [collection]: [{ id: 'entry', ...fields }] });

  expect(errors.map(({ path }) => path)).toEqual([[collection, 0, ...fieldPath]]);
});
