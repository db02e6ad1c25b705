import type { GuideIndex } from '../lib/guide/guideIndex';
import { useAppStore } from './useAppStore';

export function useGuideIndex(): GuideIndex {
  return useAppStore('guide', (state) => state.guideIndex);
}
