import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { resetLeg, setManualLeg } from '../../../lib/plan/editPlan';
import { MAX_MANUAL_LEG_MINUTES, type PlanStop } from '../../../lib/plan/schema';
import { ActionButton } from '../../../ui/ActionButton';
import { ChipGroup } from '../../../ui/ChipGroup';
import { ModalSheet, SheetSection } from '../../../ui/ModalSheet';
import { Stepper } from '../../../ui/Stepper';
import { ToggleChip } from '../../../ui/ToggleChip';
import { usePlanEdits } from '../usePlanEdits';

const PRESET_MINUTES = [10, 15, 30, 45, 60, 90];
const SUGGESTED_BOAT_MINUTES = 30;

type Props = { planId: string; stop: PlanStop; stopName: string; isByBoat: boolean; onClose: () => void };

/** Sets the minutes of the leg that arrives at `stop`. */
export function LegSheet({ planId, stop, stopName, isByBoat, onClose }: Props): ReactElement {
  const { t, formatDuration } = useLocalization();
  const { editPlan } = usePlanEdits(planId);
  const [minutes, setMinutes] = useState(stop.travelMinutesFromPrev ?? SUGGESTED_BOAT_MINUTES);

  function applyMinutes(): void {
    onClose();
    // Confirming an unchanged estimate leaves it an estimate.
    if (minutes !== stop.travelMinutesFromPrev) editPlan((plan) => setManualLeg(plan, stop.id, minutes));
  }

  function resetMinutes(): void {
    onClose();
    editPlan((plan, guideIndex) => resetLeg(plan, stop.id, guideIndex));
  }

  return (
    <ModalSheet
      title={t('editor.legTitle', { name: stopName })}
      message={t(isByBoat ? 'editor.boatLegHint' : 'editor.legHint')}
      onClose={onClose}
    >
      <SheetSection>
        <Stepper
          value={minutes}
          valueLabel={formatDuration(minutes)}
          minimum={0}
          maximum={MAX_MANUAL_LEG_MINUTES}
          step={1}
          decrementLabel={t('editor.minuteLess')}
          incrementLabel={t('editor.minuteMore')}
          onChange={setMinutes}
        />
        <ChipGroup>
          {PRESET_MINUTES.map((preset) => (
            <ToggleChip
              key={preset}
              label={formatDuration(preset)}
              isSelected={preset === minutes}
              onPress={() => setMinutes(preset)}
            />
          ))}
        </ChipGroup>
        <ActionButton label={t('common.done')} onPress={applyMinutes} />
        {stop.travelSource === 'manual' && (
          <ActionButton
            variant="text"
            label={t(isByBoat ? 'editor.clear' : 'editor.useEstimate')}
            onPress={resetMinutes}
          />
        )}
      </SheetSection>
    </ModalSheet>
  );
}
