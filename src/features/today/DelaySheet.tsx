import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { formatTimelineMinutes } from '../../lib/time/clockTime';
import { applyDelays, type Delay, sumDelayMinutes } from '../../lib/today/delays';
import { findDelayWarnings } from '../../lib/today/delayWarnings';
import { type ActivePhase, createDelay, type PlanDay } from '../../lib/today/planDay';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';

const DELAY_OPTIONS_MINUTES = [5, 10, 15, 30, 45, 60];

type Props = { day: PlanDay; phase: ActivePhase; onClose: () => void };

/** Offers delays, each with the end of the day and the number of warnings that it would cause. */
export function DelaySheet({ day, phase, onClose }: Props): ReactElement {
  const { t, formatDuration } = useLocalization();
  const guideIndex = useGuideIndex();
  const setDelays = useAppStore('delays', (state) => state.setDelays);
  const { savedPlan, delayedPlan, timeline } = day;

  function reportDelays(delays: Delay[]): void {
    setDelays(savedPlan, delays);
    AccessibilityInfo.announceForAccessibility(
      t('today.delayed', { duration: formatDuration(sumDelayMinutes(delays)) }),
    );
  }

  const items = DELAY_OPTIONS_MINUTES.map((minutes): MenuItem => {
    const delays = [...day.delays, createDelay(savedPlan, phase, minutes)];
    const warningCount = findDelayWarnings(delayedPlan, applyDelays(savedPlan, delays), guideIndex).length;
    const dayEnd = t('today.dayEnds', { time: formatTimelineMinutes(timeline.endMinutes + minutes) });
    return {
      icon: warningCount > 0 ? 'warning-amber' : 'more-time',
      label: `+${formatDuration(minutes)}`,
      description: warningCount > 0 ? `${dayEnd} · ${t('today.warningCount', { count: warningCount })}` : dayEnd,
      onPress: () => reportDelays(delays),
    };
  });
  return <MenuSheet title={t('today.delayTitle')} message={t('today.delayHint')} items={items} onClose={onClose} />;
}
