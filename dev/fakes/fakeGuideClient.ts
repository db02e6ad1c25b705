import type { GuideRelease } from '../../src/lib/guide/guideRepository';
import { GUIDE_FILE_NAME, GUIDE_SCHEMA_VERSION, type Manifest, MANIFEST_FILE_NAME } from '../../src/lib/guide/manifest';
import { BYTES_PER_MEGABYTE } from '../../src/lib/guide/updatePolicy';
import type { GuideClient } from '../../src/lib/guide/updateServices';
import { computeSha256 } from './computeSha256';
import type { ConditionsStore } from './conditions';

const CHUNK_COUNT = 10;
const CHUNK_DELAY_MILLISECONDS = 150;
const PADDING_FILE_NAME = 'padding.bin';
const PADDING_BYTES = 2.5 * BYTES_PER_MEGABYTE;
const WRONG_SHA256 = '0'.repeat(64);

/**
 * Returns a media storage that serves `release`. With `hasGuideUpdate` or `badHash` it serves the same content as the
 * next version; with `isMetered` the update is large enough to need the user's consent.
 */
export function createFakeGuideClient(conditions: ConditionsStore, release: GuideRelease): GuideClient {
  function createFile(name: string): Uint8Array {
    return name === PADDING_FILE_NAME ? new Uint8Array(PADDING_BYTES) : encodeJson(release.guide);
  }

  function createManifest(): Manifest {
    const { hasGuideUpdate, hostResponse, isMetered } = conditions.getState();
    const hasNextVersion = hasGuideUpdate || hostResponse === 'badHash';
    const fileNames = hasNextVersion && isMetered ? [GUIDE_FILE_NAME, PADDING_FILE_NAME] : [GUIDE_FILE_NAME];
    return {
      schemaVersion: GUIDE_SCHEMA_VERSION,
      version: hasNextVersion ? release.version + 1 : release.version,
      publishedAt: release.publishedAt,
      files: fileNames.map((name) => {
        const bytes = createFile(name);
        return { name, bytes: bytes.length, sha256: hostResponse === 'badHash' ? WRONG_SHA256 : computeSha256(bytes) };
      }),
    };
  }

  async function simulateConnection(signal: AbortSignal): Promise<void> {
    const { isOffline, hostResponse } = conditions.getState();
    if (isOffline) throw new Error('The simulated network is offline');
    if (hostResponse === 'refused') throw new Error('The simulated media storage returned HTTP 500');
    if (hostResponse === 'slow') await new Promise((resolve) => signal.addEventListener('abort', resolve));
    if (signal.aborted) throw new Error('The request was aborted');
  }

  return {
    async streamFile(name, { signal, onChunk }) {
      await simulateConnection(signal);
      if (name === MANIFEST_FILE_NAME) return onChunk(encodeJson(createManifest()));
      const bytes = createFile(name);
      const chunkBytes = Math.ceil(bytes.length / CHUNK_COUNT);
      for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
        await new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MILLISECONDS));
        await simulateConnection(signal);
        onChunk(bytes.subarray(offset, offset + chunkBytes));
      }
    },
  };
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}
