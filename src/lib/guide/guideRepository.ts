import * as v from 'valibot';

import type { KeyValueStorage } from '../storage/keyValueStorage';
import { createSingleRecord } from '../storage/singleRecord';
import { deleteOtherVersions, downloadGuide, readStoredGuide } from './guideFiles';
import { GUIDE_SCHEMA_VERSION, type Manifest, manifestSchema } from './manifest';
import type { Guide } from './schema';
import type { GuideClient, GuideFileStore } from './updateServices';

const updateRecordSchema = v.object({
  /** The manifest of the downloaded guide in use. Writing this field is what switches versions. */
  activeManifest: v.optional(manifestSchema),
  lastUpdateCheck: v.optional(v.pipe(v.string(), v.isoTimestamp())),
});

type UpdateRecord = v.InferOutput<typeof updateRecordSchema>;

export type GuideRelease = Pick<Manifest, 'version' | 'publishedAt'> & { guide: Guide };

/** The downloaded guide and the time of the last check. Call `load` first, and one method at a time. */
export type GuideRepository = {
  /** `release` is set when a downloaded guide is intact and newer than `bundledVersion`. Never rejects. */
  load: (bundledVersion: number) => Promise<{ release?: GuideRelease; lastUpdateCheck?: string }>;
  /** Never rejects. */
  saveLastUpdateCheck: (lastUpdateCheck: string) => Promise<void>;
  /** Downloads and activates `manifest`. After a rejection or a process kill, the previous guide is still active. */
  install: (client: GuideClient, manifest: Manifest, onProgress: (fraction: number) => void) => Promise<GuideRelease>;
};

export function createGuideRepository(storage: KeyValueStorage, fileStore: GuideFileStore): GuideRepository {
  const storedRecord = createSingleRecord(storage, 'guideUpdate', updateRecordSchema);
  let record: UpdateRecord = {};

  /** Applies `nextRecord` even if the write fails: the only cost is an early check at the next launch. */
  async function replaceRecord(nextRecord: UpdateRecord): Promise<void> {
    record = nextRecord;
    await storedRecord.write(record).catch(() => {});
  }

  function deleteInactiveVersions(): Promise<void> {
    return deleteOtherVersions(fileStore, record.activeManifest?.version);
  }

  async function readRelease(manifest: Manifest, bundledVersion: number): Promise<GuideRelease | undefined> {
    const { schemaVersion, version, publishedAt } = manifest;
    if (schemaVersion !== GUIDE_SCHEMA_VERSION || version <= bundledVersion) return undefined;
    try {
      return { version, publishedAt, guide: await readStoredGuide(fileStore, manifest) };
    } catch {
      return undefined;
    }
  }

  return {
    async load(bundledVersion) {
      record = (await storedRecord.read()) ?? {};
      const release = record.activeManifest && (await readRelease(record.activeManifest, bundledVersion));
      if (record.activeManifest && !release) {
        // Clearing lastUpdateCheck makes the next automatic check due, so a damaged guide is fetched again.
        const isSuperseded = record.activeManifest.version <= bundledVersion;
        await replaceRecord(isSuperseded ? { lastUpdateCheck: record.lastUpdateCheck } : {});
        await deleteInactiveVersions();
      }
      return { release, lastUpdateCheck: record.lastUpdateCheck };
    },
    saveLastUpdateCheck: (lastUpdateCheck) => replaceRecord({ ...record, lastUpdateCheck }),
    async install(client, manifest, onProgress) {
      await deleteInactiveVersions();
      try {
        const guide = await downloadGuide(client, fileStore, manifest, onProgress);
        const nextRecord = { ...record, activeManifest: manifest };
        await storedRecord.write(nextRecord);
        record = nextRecord;
        return { version: manifest.version, publishedAt: manifest.publishedAt, guide };
      } finally {
        await deleteInactiveVersions();
      }
    },
  };
}
