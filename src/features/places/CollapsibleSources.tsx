import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Source } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { SourceLink } from '../common/SourceLinks';

/** Always shows the first source, and the others on request. */
export function CollapsibleSources({ sources }: { sources: readonly Source[] }): ReactElement {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? t('place.fewerSources') : t('place.moreSources', { count: sources.length - 1 });
  return (
    <View>
      {(isExpanded ? sources : sources.slice(0, 1)).map((source) => (
        <SourceLink key={source.id} source={source} />
      ))}
      {sources.length > 1 && (
        <TouchTarget
          aria-label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="textSecondary" style={styles.toggleLabel}>
            {toggleLabel}
          </AppText>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={18} />
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: -spacing.sm },
  toggleLabel: { flexShrink: 1 },
});
