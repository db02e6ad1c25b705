import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGuideIndex, type GuideIndex } from '../lib/guide/guideIndex';
import type { Services } from '../services/types';

export type GuideState = {
  guideIndex: GuideIndex;
  version: number;
  publishedAt: string;
  load: () => Promise<void>;
};

export function createGuideStore({ bundledGuide }: Services): StoreApi<GuideState> {
  return createStore(() => ({
    guideIndex: createGuideIndex(bundledGuide.guide),
    version: bundledGuide.version,
    publishedAt: bundledGuide.publishedAt,
    load: async () => {},
  }));
}
