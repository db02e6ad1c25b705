import type { LocationSource } from '../../src/services/locationSource';
import type { ConditionsStore } from './conditions';

export function createFakeLocationSource(_conditions: ConditionsStore): LocationSource {
  return {};
}
