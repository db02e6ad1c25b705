import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Source } from '../../lib/guide/schema';
import { resolveSources } from '../../lib/places/placeDetails';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';

export function SourceLinks({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const sources = resolveSources(sourceIds, useGuideIndex());
  return (
    <View>
      {sources.map((source) => (
        <SourceLink key={source.id} source={source} />
      ))}
    </View>
  );
}

export function SourceLink({ source }: { source: Source }): ReactElement {
  const { t, formatDate } = useLocalization();
  const openUrl = useOpenUrl();
  const retrievedText = t('common.sourceRetrieved', { date: formatDate(source.retrieved, 'full') });
  const dates = source.publishedYear === undefined ? retrievedText : `${source.publishedYear} · ${retrievedText}`;
  return (
    <TouchTarget
      role="link"
      aria-label={`${source.title}, ${dates}`}
      onPress={() => openUrl(source.url)}
      style={styles.link}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="primary">
          {source.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {dates}
        </AppText>
      </View>
      <Icon name="open-in-new" size={16} color="primary" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
