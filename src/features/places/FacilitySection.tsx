import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Facility } from '../../lib/guide/schema';
import { sortVerifiedFirst } from '../../lib/places/facilities';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';
import { SectionHeading } from '../../ui/SectionHeading';
import { CollapsibleSources } from '../common/CollapsibleSources';
import { useRowDensity } from '../common/useRowDensity';
import { FACILITY_ICONS } from './facilityIcons';
import { VerificationBadge } from './VerificationBadge';

export function FacilitySection({ facilities }: { facilities: readonly Facility[] }): ReactElement | null {
  const { t } = useLocalization();
  if (facilities.length === 0) return null;
  const sortedFacilities = sortVerifiedFirst(facilities);

  function getFacilityNames(sourceId: string): string {
    return sortedFacilities
      .filter((facility) => facility.sourceId === sourceId)
      .map(({ type }) => t(`facilities.types.${type}`))
      .join(' · ');
  }

  return (
    <>
      <SectionHeading title={t('facilities.title')} />
      <ContentCard>
        <View style={styles.list}>
          {sortedFacilities.map((facility) => (
            <FacilityRow key={facility.type} facility={facility} />
          ))}
          {facilities.some((facility) => !facility.verified) && (
            <AppText variant="caption" color="textSecondary">
              {t('facilities.unverifiedHint')}
            </AppText>
          )}
        </View>
        <CollapsibleSources
          sourceIds={sortedFacilities.flatMap((facility) => facility.sourceId ?? [])}
          getSubject={getFacilityNames}
        />
      </ContentCard>
    </>
  );
}

function FacilityRow({ facility: { type, verified } }: { facility: Facility }): ReactElement {
  const { t } = useLocalization();
  const isStacked = useRowDensity() === 'minimal';
  const name = t(`facilities.types.${type}`);
  const status = t(verified ? 'facilities.verified' : 'facilities.unverified');
  return (
    <View accessible aria-label={`${name}, ${status}`} style={isStacked ? styles.stackedRow : styles.row}>
      {!isStacked && <Icon name={FACILITY_ICONS[type]} />}
      <AppText variant="bodyStrong" style={!isStacked && styles.name}>
        {name}
      </AppText>
      <VerificationBadge isVerified={verified} label={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { alignItems: 'flex-start', gap: spacing.xs },
  name: { flex: 1 },
});
