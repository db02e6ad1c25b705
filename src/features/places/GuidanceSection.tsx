import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Guidance } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconLabel } from '../../ui/IconLabel';
import { SectionHeading } from '../../ui/SectionHeading';
import { CollapsibleSources } from '../common/CollapsibleSources';
import { useAreaName } from '../common/useAreaName';

export function GuidanceSection({ guidance }: { guidance: Guidance }): ReactElement {
  const { t, localize } = useLocalization();
  const areaName = useAreaName(guidance.areaId);
  return (
    <>
      <SectionHeading title={t(`place.guidance.${guidance.kind}`)} />
      <ContentCard>
        <View style={styles.text}>
          {areaName !== undefined && (
            <IconLabel icon="place" variant="captionStrong" label={t('place.areaGuidance', { area: areaName })} />
          )}
          <AppText>{localize(guidance.text)}</AppText>
        </View>
        <CollapsibleSources sourceIds={guidance.sourceIds} />
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, padding: spacing.lg },
});
