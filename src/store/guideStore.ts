import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchManifest } from '../lib/guide/fetchManifest';
import { createGuideIndex, type GuideIndex } from '../lib/guide/guideIndex';
import { createGuideRepository, type GuideRelease } from '../lib/guide/guideRepository';
import type { Manifest } from '../lib/guide/manifest';
import { isConsentRequired, isUpdateCheckDue } from '../lib/guide/updatePolicy';
import type { GuideClient } from '../lib/guide/updateServices';
import type { Services } from '../services/types';

export type UpdateStatus =
  | { kind: 'idle' | 'checking' | 'upToDate' | 'updated' }
  | { kind: 'downloading'; percent: number }
  /** The update is too large to download over a metered connection without asking. */
  | { kind: 'awaitingConsent'; manifest: Manifest }
  | { kind: 'failed'; error: unknown };

type ActiveGuide = { guideIndex: GuideIndex; version: number; publishedAt: string };

/** No action rejects. One that is called during an update joins it and resolves to the same final status. */
export type GuideState = ActiveGuide & {
  /** When the manifest was last requested, successfully or not, as an ISO timestamp. */
  lastUpdateCheck?: string;
  updateStatus: UpdateStatus;
  load: () => Promise<void>;
  checkForUpdates: () => Promise<UpdateStatus>;
  /**
   * Checks once per 24 h, and starts an update that awaits consent once the connection is unmetered.
   * Resolves to undefined when it starts nothing.
   */
  updateIfDue: () => Promise<UpdateStatus | undefined>;
  acceptDownload: () => Promise<UpdateStatus>;
  declineDownload: () => void;
};

type GuideServices = Pick<
  Services,
  'bundledGuide' | 'guideClient' | 'guideFileStore' | 'storage' | 'clock' | 'network'
>;

export function createGuideStore(services: GuideServices): StoreApi<GuideState> {
  const { bundledGuide, guideClient, clock, network } = services;
  const repository = createGuideRepository(services.storage, services.guideFileStore);
  let runningUpdate: Promise<UpdateStatus> | undefined;

  return createStore((set, get) => {
    function runUpdate(update: (client: GuideClient) => Promise<UpdateStatus>): Promise<UpdateStatus> {
      if (!guideClient) return Promise.resolve(get().updateStatus);
      runningUpdate ??= update(guideClient)
        .catch((error: unknown): UpdateStatus => ({ kind: 'failed', error }))
        .then((updateStatus) => {
          runningUpdate = undefined;
          set({ updateStatus });
          return updateStatus;
        });
      return runningUpdate;
    }

    async function checkManifest(client: GuideClient): Promise<UpdateStatus> {
      const lastUpdateCheck = clock.getTime().toISOString();
      set({ lastUpdateCheck, updateStatus: { kind: 'checking' } });
      await repository.saveLastUpdateCheck(lastUpdateCheck);
      const manifest = await fetchManifest(client);
      if (manifest.version <= get().version) return { kind: 'upToDate' };
      if (isConsentRequired(manifest, network.isMetered())) return { kind: 'awaitingConsent', manifest };
      return installGuide(client, manifest);
    }

    async function installGuide(client: GuideClient, manifest: Manifest): Promise<UpdateStatus> {
      reportProgress(0);
      set(toActiveGuide(await repository.install(client, manifest, reportProgress)));
      return { kind: 'updated' };
    }

    function reportProgress(fraction: number): void {
      const { updateStatus } = get();
      const percent = Math.floor(fraction * 100);
      if (updateStatus.kind === 'downloading' && updateStatus.percent === percent) return;
      set({ updateStatus: { kind: 'downloading', percent } });
    }

    return {
      ...toActiveGuide(bundledGuide),
      updateStatus: { kind: 'idle' },
      async load() {
        const { release, lastUpdateCheck } = await repository.load(bundledGuide.version);
        set({ lastUpdateCheck, ...(release && toActiveGuide(release)) });
      },
      checkForUpdates: () => runUpdate(checkManifest),
      async updateIfDue() {
        const { updateStatus, lastUpdateCheck, checkForUpdates, acceptDownload } = get();
        if (!guideClient || runningUpdate || network.isOffline()) return undefined;
        if (isUpdateCheckDue(lastUpdateCheck, clock.getTime())) return checkForUpdates();
        return updateStatus.kind === 'awaitingConsent' && !network.isMetered() ? acceptDownload() : undefined;
      },
      acceptDownload() {
        const { updateStatus } = get();
        return runUpdate(async (client) =>
          updateStatus.kind === 'awaitingConsent' ? installGuide(client, updateStatus.manifest) : updateStatus,
        );
      },
      declineDownload() {
        if (get().updateStatus.kind === 'awaitingConsent') set({ updateStatus: { kind: 'idle' } });
      },
    };
  });
}

function toActiveGuide({ guide, version, publishedAt }: GuideRelease): ActiveGuide {
  return { guideIndex: createGuideIndex(guide), version, publishedAt };
}
