import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { ContentCard } from '../../ui/ContentCard';
import { SectionHeading } from '../../ui/SectionHeading';
import { CollapsibleSources } from '../common/CollapsibleSources';

/** The sources of the description, hours and price. Facilities and guidance name their own. */
export function PlaceSourcesSection({ place: { sourceIds = [] } }: { place: Place }): ReactElement | null {
  const { t } = useLocalization();
  if (sourceIds.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('place.sources')} />
      <ContentCard>
        <CollapsibleSources sourceIds={sourceIds} hasDivider={false} />
      </ContentCard>
    </>
  );
}
