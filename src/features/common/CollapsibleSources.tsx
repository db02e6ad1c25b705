import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { SourceLinks } from './SourceLinks';

/** The footer of a card: its first source, and a button that shows the others. */
export function CollapsibleSources({ sourceIds }: { sourceIds: readonly string[] }): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  if (sourceIds.length === 0) return null;
  const label = isExpanded ? t('sourceList.showFewer') : t('sourceList.showMore', { count: sourceIds.length - 1 });
  return (
    <View style={[styles.footer, { borderColor: colors.border }]}>
      <SourceLinks sourceIds={isExpanded ? sourceIds : sourceIds.slice(0, 1)} />
      {sourceIds.length > 1 && (
        <TouchTarget
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="textSecondary" style={styles.toggleLabel}>
            {label}
          </AppText>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={18} />
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderTopWidth: 1 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggleLabel: { flex: 1 },
});
