import {
  createInstallation,
  createUpdatedInstallation,
  expectActiveVersion,
  GUIDE_PATH,
  MANIFEST_PATH,
  publishVersion,
  releases,
  serveFiles,
  server,
} from './updateFixture';

test('a newer version is active as soon as the check ends', async () => {
  const store = await createInstallation().launchStore();
  expect(await store.getState().checkForUpdates()).toEqual({ kind: 'updated' });
  expectActiveVersion(store, 2);
});

test('a downloaded guide is active at the next launch, without a request', async () => {
  const installation = await createUpdatedInstallation();
  server.requests.length = 0;
  expectActiveVersion(await installation.launchStore(), 2);
  expect(server.requests).toEqual([]);
});

test('an update deletes the previous version', async () => {
  const installation = await createUpdatedInstallation();
  publishVersion(3);
  await (await installation.launchStore()).getState().checkForUpdates();
  expect(installation.listStoredVersions()).toEqual(['3']);
});

test.each([
  ['the same', 2],
  ['an older', 1],
])('%s version is not downloaded', async (_description, publishedVersion) => {
  const store = await (await createUpdatedInstallation()).launchStore();
  publishVersion(publishedVersion);
  server.requests.length = 0;
  expect(await store.getState().checkForUpdates()).toEqual({ kind: 'upToDate' });
  expect(server.getRequestedPaths()).toEqual([MANIFEST_PATH]);
  expectActiveVersion(store, 2);
});

test('a check that finds nothing keeps the same guide index', async () => {
  publishVersion(1);
  const store = await createInstallation().launchStore();
  const { guideIndex } = store.getState();
  await store.getState().checkForUpdates();
  expect(store.getState().guideIndex).toBe(guideIndex);
});

test('two checks at once share one download', async () => {
  const { checkForUpdates } = (await createInstallation().launchStore()).getState();
  expect(await Promise.all([checkForUpdates(), checkForUpdates()])).toEqual([{ kind: 'updated' }, { kind: 'updated' }]);
  expect(server.getRequestedPaths()).toEqual([MANIFEST_PATH, GUIDE_PATH]);
});

test('progress rises from 0 to 100 across all files', async () => {
  const { guideBytes } = releases[2];
  serveFiles({ 'v2/guide.json': guideBytes, 'v2/extra.bin': Buffer.alloc(guideBytes.length) });
  const store = await createInstallation().launchStore();
  const percents: number[] = [];
  store.subscribe(({ updateStatus }) => updateStatus.kind === 'downloading' && percents.push(updateStatus.percent));
  await store.getState().checkForUpdates();
  expect(percents).toEqual(expect.arrayContaining([0, 50, 100]));
  expect(percents).toEqual([...percents].sort((first, second) => first - second));
});

test('every request bypasses HTTP caches', async () => {
  await createUpdatedInstallation();
  expect(server.requests.map(({ headers }) => headers['cache-control'])).toEqual([
    'no-cache, no-store',
    'no-cache, no-store',
  ]);
});
