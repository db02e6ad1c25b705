import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import type { IconName } from '../../ui/Icon';
import { TintedIcon } from './TintedIcon';

type Props = { icon: IconName; hue: string; message: string };

/** The empty state of one section of a longer page. */
export function HintCard({ icon, hue, message }: Props): ReactElement {
  return (
    <ContentCard style={styles.card}>
      <TintedIcon icon={icon} hue={hue} />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  message: { flex: 1 },
});
