import type { Localization } from '../../i18n/createLocalization';
import type { TravelMode } from '../../lib/guide/schema';
import type { Leg } from '../../lib/plan/legs';
import type { TextVariant } from '../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import { MODE_ICONS } from './icons';

export type LegDescription = { icon: IconName; label: string; variant: TextVariant };

/** Bundled and estimated legs are italic with "approx."; minutes that the user entered are upright. */
export function describeLeg(leg: Leg, isByBoat: boolean, mode: TravelMode, localization: Localization): LegDescription {
  const { t, formatDuration, formatDistance } = localization;
  const isApproximate = leg.travelSource !== 'manual' && leg.travelMinutesFromPrev !== undefined;
  const parts = isByBoat ? [t('timeline.byBoat')] : [];
  if (leg.travelMinutesFromPrev !== undefined) {
    const duration = formatDuration(leg.travelMinutesFromPrev);
    parts.push(isApproximate ? t('timeline.approximate', { duration }) : duration);
  }
  if (leg.travelMeters) parts.push(formatDistance(leg.travelMeters));
  return {
    icon: isByBoat ? 'directions-boat' : MODE_ICONS[mode],
    label: parts.join(' · '),
    variant: isApproximate ? 'captionItalic' : 'caption',
  };
}
