import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Facility } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { FACILITY_ICONS } from './facilityIcons';
import { VerificationBadge } from './VerificationBadge';

/** A list row's badge, followed by the icons of the verified facilities. */
export function FacilitySummary({ facilities }: { facilities: readonly Facility[] }): ReactElement | null {
  const { t } = useLocalization();
  if (facilities.length === 0) return null;
  const verifiedFacilities = facilities.filter((facility) => facility.verified);
  const total = verifiedFacilities.length;
  return (
    <View style={styles.row}>
      <VerificationBadge
        isVerified={total > 0}
        label={total > 0 ? t('facilities.verifiedCount', { total }) : t('facilities.unverified')}
      />
      <View style={styles.icons}>
        {verifiedFacilities.map(({ type }) => (
          <Icon key={type} name={FACILITY_ICONS[type]} size={16} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2, marginTop: 2 },
  icons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
