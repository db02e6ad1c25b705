import type { FacilityType } from '../../lib/guide/schema';
import type { IconName } from '../../ui/Icon';

export const FACILITY_ICONS: Record<FacilityType, IconName> = {
  sunbeds: 'beach-access',
  showers: 'shower',
  toilets: 'wc',
  parking: 'local-parking',
  shade: 'nature-people',
  accessibleEntry: 'accessible',
  lifeguard: 'support',
};
