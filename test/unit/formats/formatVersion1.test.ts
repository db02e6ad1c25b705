// Installed apps hold data in this format. Never edit or regenerate the fixtures; a new format gets a new directory.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { createConditionsStore } from '../../../dev/fakes/conditions';
import { createMemoryGuideFileStore } from '../../../dev/fakes/memoryGuideFileStore';
import { createGuideRepository } from '../../../src/lib/guide/guideRepository';
import { GUIDE_SCHEMA_VERSION, manifestSchema } from '../../../src/lib/guide/manifest';
import { findReferenceErrors } from '../../../src/lib/guide/references';
import { guideSchema } from '../../../src/lib/guide/schema';
import { parsePlanLink } from '../../../src/lib/share/planLink';
import { createDelaysStore } from '../../../src/store/delaysStore';
import { createDraftsStore } from '../../../src/store/draftsStore';
import { createFavouritesStore } from '../../../src/store/favouritesStore';
import { createPlansStore } from '../../../src/store/plansStore';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createMemoryStorage } from '../../support/memoryStorage';

const readFixture = (file: string) => readFileSync(path.join('test/fixtures/format-1', file), 'utf8');
const readJsonFixture = (file: string) => JSON.parse(readFixture(file));

const clock = { getTime: () => new Date(), subscribe: () => () => {} };

function createStorage(key: string, fixtureFile: string) {
  return createMemoryStorage(new Map([[key, readFixture(fixtureFile)]]));
}

async function loadState(store) {
  await store.getState().load();
  return store.getState();
}

test('a plan opens whole', async () => {
  const plan = readJsonFixture('plan.json').data;

  const { plansById } = await loadState(createPlansStore(createStorage(`plan:${plan.id}`, 'plan.json'), clock));

  expect(plansById).toEqual({ [plan.id]: plan });
});

test('a draft without a title or stops opens whole', async () => {
  const draft = readJsonFixture('draft.json').data;
  const storage = createStorage(`draft:${draft.id}`, 'draft.json');

  const { draftsById } = await loadState(createDraftsStore(storage, createPlansStore(storage, clock)));

  expect(draftsById).toEqual({ [draft.id]: draft });
});

test('settings open whole', async () => {
  const { settings } = await loadState(createSettingsStore(createStorage('settings', 'settings.json'), jest.fn()));

  expect(settings).toMatchObject({ language: 'zh-Hans', appearance: 'dark' });
});

test('favourites open whole', async () => {
  const store = createFavouritesStore(createStorage('favourites', 'favourites.json'), jest.fn());

  expect((await loadState(store)).placeIds).toEqual(['orak-island', 'castle']);
});

test('delays open whole', async () => {
  const { logsByPlanId } = await loadState(createDelaysStore(createStorage('delays', 'delays.json'), jest.fn()));

  expect(logsByPlanId).toEqual(readJsonFixture('delays.json').data);
});

test('the update record activates its downloaded guide', async () => {
  const files = new Map([['1/v1/guide.json', Buffer.from(readFixture('guide/v1/guide.json'))]]);
  const fileStore = createMemoryGuideFileStore(createConditionsStore(), files);
  const bundledVersion = 0;

  const repository = createGuideRepository(createStorage('guideUpdate', 'guide-update.json'), fileStore);

  expect(await repository.load(bundledVersion)).toEqual({
    lastUpdateCheck: '2027-07-01T06:00:00.000Z',
    release: { version: 1, publishedAt: '2027-01-11T00:00:00.000Z', guide: readJsonFixture('guide/v1/guide.json') },
  });
});

test.each(['app-link.txt', 'web-link.txt'])('the link in %s opens whole', (file) => {
  expect(parsePlanLink(readFixture(file))).toMatchObject(readJsonFixture('link-content.json'));
});

test('a manifest opens whole, with a schema version that the app reads', () => {
  const manifest = readJsonFixture('guide/manifest.json');

  expect(v.parse(manifestSchema, manifest)).toEqual({ ...manifest, schemaVersion: GUIDE_SCHEMA_VERSION });
});

test('a guide opens whole', () => {
  const guide = readJsonFixture('guide/v1/guide.json');

  expect(v.parse(guideSchema, guide)).toEqual(guide);
  expect(findReferenceErrors(guide)).toEqual([]);
});
