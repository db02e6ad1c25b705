import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { resolveSources } from '../../lib/places/placeDetails';
import { spacing } from '../../theme/tokens';
import { ContentCard } from '../../ui/ContentCard';
import { SectionHeading } from '../../ui/SectionHeading';
import { CollapsibleSources } from './CollapsibleSources';

/** The sources of the description, hours and price. Facilities and guidance name their own. */
export function PlaceSourcesSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useLocalization();
  const sources = resolveSources(place.sourceIds ?? [], useGuideIndex());
  if (sources.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('place.sources')} />
      <ContentCard style={styles.card}>
        <CollapsibleSources sources={sources} />
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
