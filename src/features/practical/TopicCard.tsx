import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PracticalTopic } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { CollapsibleSources } from '../common/CollapsibleSources';

export function TopicCard({ topic }: { topic: PracticalTopic }): ReactElement {
  const { localize } = useLocalization();
  const paragraphs = localize(topic.text).split('\n\n');
  return (
    <ContentCard>
      <View style={styles.body}>
        <AppText variant="section" role="heading">
          {localize(topic.title)}
        </AppText>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
          </AppText>
        ))}
      </View>
      <CollapsibleSources sourceIds={topic.sourceIds} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
