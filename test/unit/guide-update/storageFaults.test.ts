import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import {
  createBundledGuide,
  createUpdatedInstallation,
  expectActiveVersion,
  publishVersion,
  releases,
  server,
} from './updateFixture';

type Installation = Awaited<ReturnType<typeof createUpdatedInstallation>>;

describe('a full disk', () => {
  function createFullFileStore({ services: { guideFileStore } }: Installation, writeError?: Error) {
    return {
      ...guideFileStore,
      async writeFile(filePath: string, bytes: Uint8Array) {
        await guideFileStore.writeFile(filePath, bytes.subarray(0, 100));
        if (writeError) throw writeError;
      },
    };
  }

  test.each([
    ['a write that throws', new Error('ENOSPC')],
    ['a write that is silently short', undefined],
  ])('keeps the previous download and removes the partial file after %s', async (_description, writeError) => {
    const installation = await createUpdatedInstallation();
    publishVersion(3);
    const store = await installation.launchStore({ guideFileStore: createFullFileStore(installation, writeError) });
    expect(await store.getState().checkForUpdates()).toMatchObject({ kind: 'failed' });
    expect(installation.listStoredVersions()).toEqual(['2']);
    expectActiveVersion(await installation.launchStore(), 2);
  });

  test('keeps the previous download when the active version cannot be written', async () => {
    const installation = await createUpdatedInstallation();
    publishVersion(3);
    installation.setConditions({ isStorageFull: true });
    const store = await installation.launchStore();
    expect(await store.getState().checkForUpdates()).toMatchObject({ kind: 'failed' });
    expectActiveVersion(store, 2);
    expectActiveVersion(await installation.launchStore(), 2);
  });

  test('does not fail a check that has nothing to download', async () => {
    const installation = await createUpdatedInstallation();
    installation.setConditions({ isStorageFull: true });
    expect(await (await installation.launchStore()).getState().checkForUpdates()).toEqual({ kind: 'upToDate' });
  });
});

test('a previous version that cannot be deleted does not fail the update', async () => {
  const installation = await createUpdatedInstallation();
  publishVersion(3);
  const deleteDirectory = () => Promise.reject(new Error('EPERM'));
  const store = await installation.launchStore({
    guideFileStore: { ...installation.services.guideFileStore, deleteDirectory },
  });
  expect(await store.getState().checkForUpdates()).toEqual({ kind: 'updated' });
});

const getGuidePath = ({ guideDirectory }: Installation) => path.join(guideDirectory, '2/v2/guide.json');

function changePlaceName(installation: Installation) {
  const guidePath = getGuidePath(installation);
  writeFileSync(guidePath, readFileSync(guidePath, 'utf8').replace('Aquarium', 'Aquarivm'));
}

describe.each<[string, (installation: Installation) => unknown]>([
  ['cut at zero bytes', (installation) => truncateSync(getGuidePath(installation), 0)],
  ['changed but still valid JSON', changePlaceName],
  ['evicted by the system', ({ guideDirectory }) => rmSync(path.join(guideDirectory, '2'), { recursive: true })],
  ['named by an unreadable record', ({ storedItems }) => storedItems.set('guideUpdate', '{"formatV')],
])('a downloaded guide that is %s', (_description, applyDamage) => {
  test('falls back to the bundled guide', async () => {
    const installation = await createUpdatedInstallation();
    applyDamage(installation);
    expectActiveVersion(await installation.launchStore(), 1);
  });

  test('is fetched again by the automatic check within the same 24 h', async () => {
    const installation = await createUpdatedInstallation();
    applyDamage(installation);
    await (await installation.launchStore()).getState().updateIfDue();
    expectActiveVersion(await installation.launchStore(), 2);
  });
});

test('a damaged guide that cannot be fetched again costs one extra check, not one per launch', async () => {
  const installation = await createUpdatedInstallation();
  truncateSync(getGuidePath(installation), 0);
  await server.close();
  expect(await (await installation.launchStore()).getState().updateIfDue()).toMatchObject({ kind: 'failed' });
  expect(await (await installation.launchStore()).getState().updateIfDue()).toBeUndefined();
});

describe('after an app upgrade', () => {
  test('a newer bundled guide replaces the download and frees its files', async () => {
    const installation = await createUpdatedInstallation();
    expectActiveVersion(await installation.launchStore({ bundledGuide: createBundledGuide(3) }), 3);
    expect(installation.listStoredVersions()).toEqual([]);
  });

  test('a newer bundled guide does not cause a second check within 24 h', async () => {
    const installation = await createUpdatedInstallation();
    const store = await installation.launchStore({ bundledGuide: createBundledGuide(3) });
    expect(await store.getState().updateIfDue()).toBeUndefined();
  });

  test('a download that is newer than the bundled guide stays active', async () => {
    const installation = await createUpdatedInstallation();
    publishVersion(3);
    await (await installation.launchStore()).getState().checkForUpdates();
    expectActiveVersion(await installation.launchStore({ bundledGuide: createBundledGuide(2) }), 3);
  });

  test('a download in another schema is not read', async () => {
    const installation = await createUpdatedInstallation();
    const activeManifest = { ...releases[2].manifest, schemaVersion: 0 };
    installation.storedItems.set('guideUpdate', encodeRecord({ activeManifest }));
    expectActiveVersion(await installation.launchStore(), 1);
  });
});
