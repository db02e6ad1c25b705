import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Source } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { useRowDensity } from './useRowDensity';

type Props = {
  source: Source;
  /** What the source confirms, shown above its title. */
  subject?: string;
};

export function SourceLink({ source, subject }: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const openUrl = useOpenUrl();
  const density = useRowDensity();
  const retrievedText = t('common.sourceRetrieved', { date: formatDate(source.retrieved, 'full') });
  const dates = source.publishedYear === undefined ? retrievedText : `${source.publishedYear} · ${retrievedText}`;
  return (
    <TouchTarget
      role="link"
      aria-label={[subject, source.title, dates].filter(Boolean).join(', ')}
      onPress={() => openUrl(source.url)}
      style={styles.link}
    >
      <View style={styles.text}>
        {subject !== undefined && <AppText variant="captionStrong">{subject}</AppText>}
        <AppText variant="caption" color="primary">
          {density === 'minimal' ? allowLineBreaksInHosts(source.title) : source.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {dates}
        </AppText>
      </View>
      <Icon name="open-in-new" size={16} color="primary" />
    </TouchTarget>
  );
}

/** Adds a zero-width space before each dot of a host name, which in large text may be wider than a line. */
function allowLineBreaksInHosts(title: string): string {
  return title.replace(/\.(?=[a-z])/g, '\u200b.');
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  text: { flex: 1 },
});
