import type { Services } from '../../src/services/types';
import type { ConditionsStore } from './conditions';

export function createFakeMapView(_conditions: ConditionsStore): Services['MapView'] {
  return () => null;
}
