import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { toClockTime } from '../../../lib/time/clockTime';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { IconLabel } from '../../../ui/IconLabel';
import { TimelineRow } from '../../common/TimelineRow';

export function SunsetRow({ sunsetMinutes }: { sunsetMinutes: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <TimelineRow>
      <View style={styles.row}>
        <IconLabel
          icon="wb-twilight"
          variant="captionStrong"
          color="warning"
          label={t('checks.sunset', { time: toClockTime(sunsetMinutes) })}
        />
        <View style={[styles.rule, { backgroundColor: colors.warning }]} />
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm, paddingTop: spacing.md },
  rule: { flexGrow: 1, height: 1, opacity: 0.35 },
});
