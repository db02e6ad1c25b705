import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { TouchTarget } from '../../ui/TouchTarget';
import { useRowDensity } from '../common/useRowDensity';

type Props = {
  /** Decoration before the text. */
  leading: ReactNode;
  title: string;
  /** May be empty. */
  schedule: string;
  venue: string | undefined;
  onPress?: () => void;
};

/** An event's title, schedule and venue. With `onPress` it is one button. */
export function EventSummary({ leading, title, schedule, venue, onPress }: Props): ReactElement {
  const isDecorated = useRowDensity() !== 'minimal';
  const content = (
    <>
      {isDecorated && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {schedule !== '' && (
          <AppText variant="captionStrong" color="textSecondary">
            {schedule}
          </AppText>
        )}
        {venue !== undefined && <IconLabel icon="place" label={venue} />}
      </View>
      {isDecorated && onPress && <Icon name="chevron-right" color="outline" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TouchTarget aria-label={[title, schedule, venue].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
