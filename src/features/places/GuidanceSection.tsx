import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { SourcedGuidance } from '../../lib/places/placeDetails';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { SectionHeading } from '../../ui/SectionHeading';
import { useAreaName } from '../common/useAreaName';
import { CollapsibleSources } from './CollapsibleSources';
import { DividedCard } from './DividedCard';

export function GuidanceSection({ guidance }: { guidance: SourcedGuidance }): ReactElement {
  const { t, localize } = useLocalization();
  const areaName = useAreaName(guidance.areaId);
  return (
    <>
      <SectionHeading title={t(`place.guidance.${guidance.kind}`)} />
      <DividedCard>
        <View style={styles.text}>
          {areaName !== undefined && (
            <IconLabel icon="place" variant="captionStrong" label={t('place.areaGuidance', { area: areaName })} />
          )}
          <AppText>{localize(guidance.text)}</AppText>
        </View>
        <View style={styles.sources}>
          <CollapsibleSources sources={guidance.sources} />
        </View>
      </DividedCard>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, padding: spacing.lg },
  sources: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
