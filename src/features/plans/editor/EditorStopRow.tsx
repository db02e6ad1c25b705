import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { PlanCheck } from '../../../lib/checks/planChecks';
import type { TravelMode } from '../../../lib/guide/schema';
import type { PlanStop } from '../../../lib/plan/schema';
import { useTheme } from '../../../theme/ThemeProvider';
import { radii, spacing } from '../../../theme/tokens';
import { NoticeBanner } from '../../../ui/NoticeBanner';
import { describeCheck } from '../../common/describeCheck';
import { TimelineRow } from '../../common/TimelineRow';
import { useStopName } from '../../common/useStopName';
import { EditableStopCard } from './EditableStopCard';
import { LegButton } from './LegButton';
import { SunsetRow } from './SunsetRow';

export type EditorStopRowProps = {
  planId: string;
  stop: PlanStop;
  index: number;
  isLast: boolean;
  arrivalMinutes: number;
  mode: TravelMode;
  isByBoat: boolean;
  checks: PlanCheck[];
  /** Set when the sun sets after the arrival here and before the next arrival. */
  sunsetMinutes?: number;
};

/** The unit that is dragged: a stop with its inbound leg and its checks. */
export const EditorStopRow = memo(function EditorStopRow({
  planId,
  stop,
  index,
  isLast,
  arrivalMinutes,
  mode,
  isByBoat,
  checks,
  sunsetMinutes,
}: EditorStopRowProps): ReactElement {
  const { colors } = useTheme();
  const localization = useLocalization();
  const getStopName = useStopName();
  const stopName = getStopName(stop);
  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      {index > 0 && (
        <TimelineRow>
          <LegButton planId={planId} stop={stop} stopName={stopName} mode={mode} isByBoat={isByBoat} />
        </TimelineRow>
      )}
      <TimelineRow stop={{ index, arrivalMinutes }}>
        <View style={styles.stop}>
          <EditableStopCard planId={planId} stop={stop} stopName={stopName} index={index} isLast={isLast} />
          {checks.map((check, checkIndex) => (
            <NoticeBanner key={checkIndex} {...describeCheck(check, localization)} />
          ))}
        </View>
      </TimelineRow>
      {sunsetMinutes !== undefined && <SunsetRow sunsetMinutes={sunsetMinutes} />}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { borderRadius: radii.md },
  stop: { gap: spacing.xs },
});
