import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Facility, FacilityType } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { FACILITY_ICONS } from './facilityIcons';
import { VerificationBadge } from './VerificationBadge';

type Props = {
  facilities: readonly Facility[];
  /** The list's facility filter. An unverified match is named, so that the verified count does not vouch for it. */
  filteredTypes?: readonly FacilityType[];
};

/** A list row's badge, followed by the icons of the verified facilities. */
export function FacilitySummary({ facilities, filteredTypes = [] }: Props): ReactElement | null {
  const { t } = useLocalization();
  if (facilities.length === 0) return null;
  const verifiedFacilities = facilities.filter((facility) => facility.verified);
  const total = verifiedFacilities.length;
  if (total === 0) {
    return (
      <View style={styles.row}>
        <VerificationBadge isVerified={false} label={t('facilities.unverified')} />
      </View>
    );
  }

  const unverifiedMatches = facilities.filter(({ type, verified }) => !verified && filteredTypes.includes(type));
  return (
    <View style={styles.row}>
      <VerificationBadge isVerified label={t('facilities.verifiedCount', { total })} />
      <View style={styles.icons}>
        {verifiedFacilities.map(({ type }) => (
          <Icon key={type} name={FACILITY_ICONS[type]} size={16} />
        ))}
      </View>
      {unverifiedMatches.map(({ type }) => (
        <VerificationBadge
          key={type}
          isVerified={false}
          label={t('facilities.unverifiedFacility', { facility: t(`facilities.types.${type}`) })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  icons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
