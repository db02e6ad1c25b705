import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Facility } from '../../lib/guide/schema';
import { sortVerifiedFirst } from '../../lib/places/facilities';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SectionHeading } from '../../ui/SectionHeading';
import { SourceLinks } from '../common/SourceLinks';
import { DividedCard } from './DividedCard';
import { FACILITY_ICONS } from './facilityIcons';
import { VerificationBadge } from './VerificationBadge';

const ICON_SIZE = 22;

export function FacilitySection({ facilities }: { facilities: readonly Facility[] }): ReactElement | null {
  const { t } = useLocalization();
  if (facilities.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('facilities.title')} />
      <DividedCard>
        {sortVerifiedFirst(facilities).map((facility) => (
          <FacilityRow key={facility.type} facility={facility} />
        ))}
      </DividedCard>
      {facilities.some((facility) => !facility.verified) && (
        <AppText variant="caption" color="textSecondary">
          {t('facilities.unverifiedHint')}
        </AppText>
      )}
    </>
  );
}

function FacilityRow({ facility: { type, verified, sourceId } }: { facility: Facility }): ReactElement {
  const { t } = useLocalization();
  const name = t(`facilities.types.${type}`);
  const status = t(verified ? 'facilities.verified' : 'facilities.unverified');
  return (
    <View style={styles.facility}>
      <View accessible aria-label={`${name}, ${status}`} style={styles.row}>
        <Icon name={FACILITY_ICONS[type]} size={ICON_SIZE} />
        <View style={styles.nameAndBadge}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <VerificationBadge isVerified={verified} label={status} />
        </View>
      </View>
      {sourceId !== undefined && (
        <View style={styles.source}>
          <SourceLinks sourceIds={[sourceId]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facility: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameAndBadge: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  source: { marginLeft: ICON_SIZE + spacing.md, marginBottom: -spacing.sm },
});
