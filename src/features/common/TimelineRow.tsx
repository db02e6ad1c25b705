import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { formatTimelineMinutes } from '../../lib/time/clockTime';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { StopNumber } from './StopNumber';

type Props = PropsWithChildren<{
  /** Present on a stop's row. Other rows only continue the line. */
  stop?: { index: number; arrivalMinutes: number };
}>;

/** One row of a day: the rail with the arrival time and stop number, then the children. */
export function TimelineRow({ stop, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const time = stop && formatTimelineMinutes(stop.arrivalMinutes);
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {stop && time && (
          <View style={styles.marker}>
            <AppText
              variant="time"
              maxFontSizeMultiplier={1.15}
              aria-label={t('timeline.arrival', { number: stop.index + 1, time })}
              style={styles.time}
            >
              {time}
            </AppText>
            <StopNumber stopIndex={stop.index} />
          </View>
        )}
        <View style={[styles.line, { backgroundColor: colors.border }]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  rail: { width: 52, alignItems: 'center' },
  marker: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 6 },
  time: { textAlign: 'center' },
  line: { flex: 1, width: 2, borderRadius: radii.pill },
  content: { flex: 1, justifyContent: 'center' },
});
