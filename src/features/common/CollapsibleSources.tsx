import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { resolveSources } from '../../lib/places/placeDetails';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { SourceLink } from './SourceLink';

type Props = {
  sourceIds: readonly string[];
  /** Returns what a source confirms, for a card with several facts. */
  getSubject?: (sourceId: string) => string;
  /** False when the sources are the card's only content. */
  hasDivider?: boolean;
};

/** The footer of a card: its first source, and a button that shows the others. */
export function CollapsibleSources({ sourceIds, getSubject, hasDivider = true }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = resolveSources(sourceIds, useGuideIndex());
  if (sources.length === 0) return null;
  const toggleLabel = isExpanded ? t('sourceList.showFewer') : t('sourceList.showMore', { count: sources.length - 1 });
  return (
    <View style={[styles.footer, hasDivider && { borderTopWidth: 1, borderColor: colors.border }]}>
      {(isExpanded ? sources : sources.slice(0, 1)).map((source) => (
        <SourceLink key={source.id} source={source} subject={getSubject?.(source.id)} />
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
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // The negative margins offset the space that the 48 pt target adds around one line of text.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  toggleLabel: { flexShrink: 1 },
});
