import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { STALL_TIMEOUT_MILLISECONDS } from '../../../src/lib/guide/downloadFile';
import { UnsupportedSchemaError } from '../../../src/lib/guide/fetchManifest';
import { MAX_FILE_COUNT, MAX_MANIFEST_BYTES, MAX_TOTAL_BYTES } from '../../../src/lib/guide/manifest';
import { MAX_PLACE_COUNT } from '../../../src/lib/guide/schema';
import {
  createInstallation,
  expectActiveVersion,
  GUIDE_PATH,
  MANIFEST_PATH,
  publishVersion,
  releases,
  serveFiles,
  serveManifest,
  server,
} from './updateFixture';

const LOGIN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title>';

const respondTo = (urlPath: string, responder: (response: ServerResponse) => void) =>
  void server.responders.set(urlPath, responder);
const serveFileEntry = (changes: object) =>
  serveManifest({ files: [{ ...releases[2].manifest.files[0], ...changes }] });
const serveGuideText = (text: string) => serveFiles({ 'v2/guide.json': Buffer.from(text) });
const serveGuide = (changes: object) => serveGuideText(JSON.stringify({ ...releases[2].guide, ...changes }));
const createFailure = (message: RegExp) => ({
  kind: 'failed',
  error: expect.objectContaining({ message: expect.stringMatching(message) }),
});

function dropConnectionMidFile(response: ServerResponse) {
  response.writeHead(200, { 'Content-Length': releases[2].guideBytes.length });
  response.write(releases[2].guideBytes.subarray(0, 100), () => response.destroy());
}

const SERVER_FAULTS: [description: string, applyFault: () => void, expectedMessage: RegExp][] = [
  ['a bad hash', () => serveFileEntry({ sha256: 'a'.repeat(64) }), /has sha256/],
  [
    'HTTP 500 for the manifest',
    () => respondTo(MANIFEST_PATH, (response) => response.writeHead(500).end()),
    /HTTP 500/,
  ],
  ['HTTP 500 for a file', () => respondTo(GUIDE_PATH, (response) => response.writeHead(500).end()), /HTTP 500/],
  ['a missing file', () => serveFileEntry({ name: 'v9/guide.json' }), /HTTP 404/],
  ['HTML with 200 for the manifest', () => respondTo(MANIFEST_PATH, (response) => response.end(LOGIN_PAGE)), /JSON/],
  ['HTML with 200 for a file', () => respondTo(GUIDE_PATH, (response) => response.end(LOGIN_PAGE)), /has 41 bytes/],
  ['a file cut at zero bytes', () => respondTo(GUIDE_PATH, (response) => response.end()), /has 0 bytes/],
  ['a connection dropped mid-file', () => respondTo(GUIDE_PATH, dropConnectionMidFile), /terminated/],
  ['an oversized manifest', () => serveManifest({ padding: ' '.repeat(MAX_MANIFEST_BYTES) }), /exceeds 65536 bytes/],
  ['a file larger than declared', () => serveFileEntry({ bytes: 100 }), /exceeds 100 bytes/],
  ['a declared total above the limit', () => serveFileEntry({ bytes: MAX_TOTAL_BYTES + 1 }), /bytes in total/],
  [
    'too many files',
    () => serveManifest({ files: Array(MAX_FILE_COUNT + 1).fill(releases[2].manifest.files[0]) }),
    /<=20/,
  ],
  [
    'too many places',
    () => serveGuide({ places: Array(MAX_PLACE_COUNT + 1).fill(releases[2].guide.places[0]) }),
    /<=5000/,
  ],
  ['a valid hash over text that is not JSON', () => serveGuideText('{"areas": ['), /JSON/],
  ['a valid hash over a guide that breaks the schema', () => serveGuide({ places: [{ id: 'bare' }] }), /category/],
  ['a valid hash over a guide with a dangling reference', () => serveGuide({ sources: [] }), /Unknown id "survey"/],
  ['a manifest without guide.json', () => serveFileEntry({ name: 'v2/other.json' }), /exactly one guide.json/],
  ['"../" in a name', () => serveFileEntry({ name: '../guide.json' }), /relative path/],
  ['an absolute name', () => serveFileEntry({ name: '/v2/guide.json' }), /relative path/],
  ['an unknown schema', () => serveManifest({ schemaVersion: 2 }), /schemaVersion is 2/],
];

describe.each(SERVER_FAULTS)('%s', (_description, applyFault, expectedMessage) => {
  test('fails, keeps the current guide and leaves no files', async () => {
    applyFault();
    const installation = createInstallation();
    const store = await installation.launchStore();
    expect(await store.getState().checkForUpdates()).toEqual(createFailure(expectedMessage));
    expectActiveVersion(store, 1);
    expect(installation.listStoredVersions()).toEqual([]);
  });

  test('does not block a retry after a restart', async () => {
    applyFault();
    const installation = createInstallation();
    await (await installation.launchStore()).getState().checkForUpdates();
    publishVersion(2);
    const store = await installation.launchStore();
    expectActiveVersion(store, 1);
    await store.getState().checkForUpdates();
    expectActiveVersion(store, 2);
  });
});

test('an unreachable host fails', async () => {
  const store = await createInstallation().launchStore();
  await server.close();
  expect(await store.getState().checkForUpdates()).toEqual(createFailure(/fetch failed/));
});

test('a name with "../" is never requested', async () => {
  serveFileEntry({ name: 'v2/../v2/guide.json' });
  await (await createInstallation().launchStore()).getState().checkForUpdates();
  expect(server.getRequestedPaths()).toEqual([MANIFEST_PATH]);
});

test('an unknown schema is recognized whatever the shape of its manifest', async () => {
  respondTo(MANIFEST_PATH, (response) => response.end('{"schemaVersion": 2, "parts": {}}'));
  const status = await (await createInstallation().launchStore()).getState().checkForUpdates();
  expect(status).toEqual({ kind: 'failed', error: expect.any(UnsupportedSchemaError) });
});

test('a response that never ends is disconnected at the size limit', async () => {
  const disconnection = new Promise((resolve) =>
    respondTo(GUIDE_PATH, (response) => {
      response.write(Buffer.alloc(releases[2].guideBytes.length + 1));
      resolve(once(response, 'close'));
    }),
  );
  const status = await (await createInstallation().launchStore()).getState().checkForUpdates();
  await disconnection;
  expect(status).toEqual(createFailure(/exceeds/));
});

describe('the stall timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts a check and resolves once the server holds the open response for `urlPath`. */
  async function startCheck(urlPath: string) {
    const store = await createInstallation().launchStore();
    const pendingResponse = new Promise<ServerResponse>((resolve) => respondTo(urlPath, resolve));
    const result = store.getState().checkForUpdates();
    const response = await pendingResponse;
    /** Resolves when the updater has received `chunk`. */
    const sendChunk = (chunk: Buffer) =>
      new Promise((resolve) => {
        store.subscribe(resolve);
        response.write(chunk);
      });
    return { result, response, sendChunk };
  }

  test('ends a request that gets no response', async () => {
    const { result } = await startCheck(MANIFEST_PATH);
    jest.advanceTimersByTime(STALL_TIMEOUT_MILLISECONDS);
    expect(await result).toEqual(createFailure(/"manifest.json" stalled/));
  });

  test('ends a download that stops mid-file', async () => {
    const { result, sendChunk } = await startCheck(GUIDE_PATH);
    await sendChunk(releases[2].guideBytes.subarray(0, 100));
    jest.advanceTimersByTime(STALL_TIMEOUT_MILLISECONDS);
    expect(await result).toEqual(createFailure(/"v2\/guide.json" stalled/));
  });

  test('spares a slow download that keeps moving', async () => {
    const { result, response, sendChunk } = await startCheck(GUIDE_PATH);
    for (const offset of [0, 100, 200]) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MILLISECONDS - 1);
      await sendChunk(releases[2].guideBytes.subarray(offset, offset + 100));
    }
    response.end(releases[2].guideBytes.subarray(300));
    expect(await result).toEqual({ kind: 'updated' });
  });
});
