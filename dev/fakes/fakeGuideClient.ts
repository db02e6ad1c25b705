import type { BundledGuide } from '../../src/lib/guide/bundledGuide';
import type { GuideClient } from '../../src/lib/guide/updateServices';
import type { ConditionsStore } from './conditions';

export function createFakeGuideClient(_conditions: ConditionsStore, _bundledGuide: BundledGuide): GuideClient {
  return {};
}
