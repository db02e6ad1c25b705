import type { FacilityType } from '../../lib/guide/schema';
import type { IconName } from '../../ui/Icon';

export const FACILITY_ICONS: Record<FacilityType, IconName> = {
  sunbeds: 'airline-seat-flat-angled',
  showers: 'shower',
  toilets: 'wc',
  parking: 'local-parking',
  shade: 'beach-access',
  accessibleEntry: 'accessible',
  lifeguard: 'support',
};
