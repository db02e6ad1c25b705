import type { GuideFileStore } from '../../src/lib/guide/updateServices';
import type { ConditionsStore } from './conditions';

export function createMemoryGuideFileStore(_conditions: ConditionsStore): GuideFileStore {
  return {};
}
