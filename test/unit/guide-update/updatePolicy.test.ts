import { BYTES_PER_MEGABYTE } from '../../../src/lib/guide/updatePolicy';
import {
  createInstallation,
  createUpdatedInstallation,
  expectActiveVersion,
  MANIFEST_PATH,
  publishVersion,
  releases,
  serveFiles,
  server,
} from './updateFixture';

describe('the automatic check', () => {
  test.each([
    ['waits just under 24 h after the last check', '2027-07-02T08:59:59Z', 2],
    ['runs 24 h after the last check', '2027-07-02T09:00:00Z', 3],
    ['runs when the last check is in the future', '2027-07-01T08:59:00Z', 3],
  ])('%s', async (_description, fixedTime, expectedVersion) => {
    const installation = await createUpdatedInstallation();
    publishVersion(3);
    installation.setConditions({ fixedTime });
    const store = await installation.launchStore();
    await store.getState().updateIfDue();
    expectActiveVersion(store, expectedVersion);
  });

  test('counts a failed attempt towards the 24 h', async () => {
    server.responders.set(MANIFEST_PATH, (response) => response.writeHead(500).end());
    const installation = createInstallation();
    await (await installation.launchStore()).getState().updateIfDue();
    await (await installation.launchStore()).getState().updateIfDue();
    expect(server.getRequestedPaths()).toEqual([MANIFEST_PATH]);
  });

  test('makes no request and records no check while offline', async () => {
    const installation = createInstallation();
    installation.setConditions({ isOffline: true });
    const store = await installation.launchStore();
    await store.getState().updateIfDue();
    expect(server.requests).toEqual([]);
    expect(store.getState().lastUpdateCheck).toBeUndefined();
  });

  test('does not join a check that the user started', async () => {
    const { checkForUpdates, updateIfDue } = (await createInstallation().launchStore()).getState();
    expect(await Promise.all([checkForUpdates(), updateIfDue()])).toEqual([{ kind: 'updated' }, undefined]);
  });
});

test('a manual check runs within 24 h of the last one', async () => {
  const store = await (await createUpdatedInstallation()).launchStore();
  publishVersion(3);
  await store.getState().checkForUpdates();
  expectActiveVersion(store, 3);
});

describe('on a metered connection', () => {
  async function checkForUpdateOfSize(totalBytes: number) {
    const { guideBytes } = releases[2];
    serveFiles({ 'v2/guide.json': guideBytes, 'v2/extra.bin': Buffer.alloc(totalBytes - guideBytes.length) });
    const installation = createInstallation();
    installation.setConditions({ isMetered: true });
    const store = await installation.launchStore();
    await store.getState().checkForUpdates();
    return { store, installation };
  }

  test('an update of 2 MB downloads without asking', async () => {
    const { store } = await checkForUpdateOfSize(2 * BYTES_PER_MEGABYTE);
    expectActiveVersion(store, 2);
  });

  test('an update above 2 MB asks before any file is requested', async () => {
    const { store } = await checkForUpdateOfSize(2 * BYTES_PER_MEGABYTE + 1);
    expect(store.getState().updateStatus.kind).toBe('awaitingConsent');
    expect(server.getRequestedPaths()).toEqual([MANIFEST_PATH]);
  });

  test('an accepted update downloads', async () => {
    const { store } = await checkForUpdateOfSize(3 * BYTES_PER_MEGABYTE);
    await store.getState().acceptDownload();
    expectActiveVersion(store, 2);
  });

  test('an unanswered update keeps waiting', async () => {
    const { store } = await checkForUpdateOfSize(3 * BYTES_PER_MEGABYTE);
    await store.getState().updateIfDue();
    expectActiveVersion(store, 1);
  });

  test('an unanswered update downloads once the connection is unmetered', async () => {
    const { store, installation } = await checkForUpdateOfSize(3 * BYTES_PER_MEGABYTE);
    installation.setConditions({ isMetered: false });
    await store.getState().updateIfDue();
    expectActiveVersion(store, 2);
  });
});
