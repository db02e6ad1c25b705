import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/types';
import { applyConditions } from './fakes/applyConditions';
import type { ConditionsStore } from './fakes/conditions';
import { createFakeHosts } from './fakes/createFakeHosts';

/** Returns the real services, with fakes for the three hosts. */
export function createPhoneServices(conditions: ConditionsStore): Services {
  const services = createDeviceServices();
  return {
    ...services,
    ...applyConditions(services, conditions),
    ...createFakeHosts(conditions, services.bundledGuide),
  };
}
