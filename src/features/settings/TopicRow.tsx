import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';

type Props = { icon: IconName; title: string; text: string };

/** A titled paragraph inside a card. The text spans the card, so that long words fit at large text sizes. */
export function TopicRow({ icon, title, text }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.topic}>
      <View style={styles.header}>
        <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={20} color="primary" />
        </View>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: spacing.sm, borderRadius: radii.sm },
  title: { maxWidth: '100%' },
});
