import { readdirSync } from 'node:fs';

import { applyConditions } from '../../../dev/fakes/applyConditions';
import { createConditionsStore } from '../../../dev/fakes/conditions';
import { computeSha256 } from '../../../scripts/guide/files';
import { createHttpGuideClient } from '../../../src/services/device/httpGuideClient';
import { createGuideStore } from '../../../src/store/guideStore';
import {
  buildTestGuide,
  createTemporaryDirectory,
  PLACE,
  removeTemporaryDirectories,
  SETTINGS,
} from '../../support/contentDirectory';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createNodeGuideFileStore } from '../../support/nodeGuideFileStore';
import { startStaticServer, type StaticServer } from '../../support/staticServer';

type Release = Awaited<ReturnType<typeof buildTestGuide>>;
export type UpdateServices = Parameters<typeof createGuideStore>[0];

export const MANIFEST_PATH = '/manifest.json';
export const GUIDE_PATH = '/v2/guide.json';

/** The guide:build output of versions 1 to 3, by version. Each has its own name for one place. */
export const releases: Record<number, Release> = {};
/** Serves version 2 at the start of each test. */
export let server: StaticServer;

beforeAll(async () => {
  for (const version of [1, 2, 3]) {
    releases[version] = await buildTestGuide({
      'guide.yaml': { ...SETTINGS, version, publishedAt: `2027-0${version}-11T00:00:00Z` },
      'places/bitez-beach.yaml': { ...PLACE, name: { en: `Bitez Plajı 海滩 ${version}` } },
    });
  }
});
beforeEach(async () => {
  server = await startStaticServer(releases[2].outputDirectory);
});
afterEach(() => server.close());
afterAll(removeTemporaryDirectories);

export function publishVersion(version: number) {
  server.directory = releases[version].outputDirectory;
  server.responders.clear();
}

/** Serves the manifest of version 2 with `changes`. */
export function serveManifest(changes: object) {
  server.responders.set(MANIFEST_PATH, (response) =>
    response.end(JSON.stringify({ ...releases[2].manifest, ...changes })),
  );
}

/** Serves `files`, by name, as version 2, with a manifest that has their true sizes and hashes. */
export function serveFiles(files: Record<string, Buffer>) {
  const entries = Object.entries(files);
  serveManifest({
    files: entries.map(([name, bytes]) => ({ name, sha256: computeSha256(bytes), bytes: bytes.length })),
  });
  for (const [name, bytes] of entries) server.responders.set(`/${name}`, (response) => response.end(bytes));
}

export function createBundledGuide(version: number) {
  const { guide, manifest } = releases[version];
  return { guide, version, publishedAt: manifest.publishedAt, pictureAssets: {}, heroPictureKey: 'hero' };
}

/** Returns a fresh install of version 1, with the production HTTP client and a real directory. */
export function createInstallation() {
  const conditions = createConditionsStore({ fixedTime: '2027-07-01T09:00:00Z' });
  const guideDirectory = createTemporaryDirectory();
  const storedItems = new Map<string, string>();
  const subscribe = () => () => {};
  const services: UpdateServices = {
    bundledGuide: createBundledGuide(1),
    guideClient: createHttpGuideClient(server.url),
    guideFileStore: createNodeGuideFileStore(guideDirectory),
    ...applyConditions(
      {
        storage: createMemoryStorage(storedItems),
        clock: { getTime: () => new Date(), subscribe },
        network: { isOffline: () => false, isMetered: () => false, subscribe },
      },
      conditions,
    ),
  };
  return {
    services,
    guideDirectory,
    storedItems,
    setConditions: conditions.setState,
    listStoredVersions: () => readdirSync(guideDirectory),
    /** Starts a new process on the same storage and directory. */
    async launchStore(overrides: Partial<UpdateServices> = {}) {
      const store = createGuideStore({ ...services, ...overrides });
      await store.getState().load();
      return store;
    },
  };
}

/** Returns an install that has downloaded version 2. */
export async function createUpdatedInstallation() {
  publishVersion(2);
  const installation = createInstallation();
  await (await installation.launchStore()).getState().checkForUpdates();
  return installation;
}

export function expectActiveVersion(store: ReturnType<typeof createGuideStore>, expectedVersion: number) {
  const { version, publishedAt, guideIndex } = store.getState();
  expect({ version, publishedAt }).toEqual({
    version: expectedVersion,
    publishedAt: releases[expectedVersion].manifest.publishedAt,
  });
  expect(guideIndex.guide).toEqual(releases[expectedVersion].guide);
}
