import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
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
  const extraCount = sourceIds.length - 1;
  return (
    <View style={[styles.footer, { borderColor: colors.border }]}>
      <View style={styles.links}>
        <SourceLinks sourceIds={isExpanded ? sourceIds : sourceIds.slice(0, 1)} />
      </View>
      {extraCount > 0 && (
        <TouchTarget
          aria-label={isExpanded ? t('sourceList.showFewer') : t('sourceList.showMore', { count: extraCount })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
            {isExpanded ? (
              <Icon name="expand-less" size={20} />
            ) : (
              <AppText
                variant="captionStrong"
                color="textSecondary"
                maxFontSizeMultiplier={1.5}
              >{`+${extraCount}`}</AppText>
            )}
          </View>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  links: { flex: 1 },
  toggle: { alignSelf: 'flex-start', alignItems: 'flex-end', justifyContent: 'center' },
  pill: { minWidth: 40, minHeight: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
