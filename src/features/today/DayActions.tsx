import { type ReactElement, useState } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { resolveStopPlace } from '../../lib/plan/stopPlace';
import { type ActivePhase, getDestinationStop, type PlanDay } from '../../lib/today/planDay';
import { ActionButton } from '../../ui/ActionButton';
import { bottomBarStyles } from '../../ui/BottomBar';
import { DirectionsButton } from '../common/DirectionsButton';
import { DelaySheet } from './DelaySheet';

type Props = { day: PlanDay; phase: ActivePhase };

/** Directions to the next stop and "I'm running late", for a wrapping row. */
export function DayActions({ day, phase }: Props): ReactElement {
  const { t } = useLocalization();
  const guideIndex = useGuideIndex();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const destinationStop = getDestinationStop(day.savedPlan, phase);
  return (
    <>
      <DirectionsButton
        variant="filled"
        placeId={destinationStop.placeId}
        destination={resolveStopPlace(destinationStop, guideIndex)}
        mode={day.savedPlan.mode}
        style={bottomBarStyles.primaryButton}
      />
      <ActionButton
        variant="tonal"
        label={t('today.runningLate')}
        onPress={() => setIsSheetOpen(true)}
        style={bottomBarStyles.secondaryButton}
      />
      {isSheetOpen && <DelaySheet day={day} phase={phase} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
