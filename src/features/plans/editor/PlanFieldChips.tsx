import { type ReactElement, useState } from 'react';

import { useBodrumDate } from '../../../hooks/useClock';
import { useGuideIndex } from '../../../hooks/useGuideIndex';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { TRAVEL_MODES } from '../../../lib/guide/schema';
import { setMode } from '../../../lib/plan/editPlan';
import type { Plan, PlanContent } from '../../../lib/plan/schema';
import { ChipGroup } from '../../../ui/ChipGroup';
import type { IconName } from '../../../ui/Icon';
import { OptionSheet } from '../../../ui/OptionSheet';
import { ToggleChip } from '../../../ui/ToggleChip';
import { MODE_ICONS } from '../../common/icons';
import { useAreaName } from '../../common/useAreaName';
import { useAreaOptions } from '../../common/useAreaOptions';
import { usePlanEdits } from '../usePlanEdits';
import { DateTimeSheet } from './DateTimeSheet';

const SUGGESTED_RETURN_TIME = '18:00';

type Field = 'date' | 'startTime' | 'mode' | 'startArea' | 'returnTime';

type Props = { planId: string; plan: PlanContent };

/** The plan's date, times, mode and start area. Each chip opens its picker. */
export function PlanFieldChips({ planId, plan }: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const areaOptions = useAreaOptions(useGuideIndex().guide.areas);
  const today = useBodrumDate();
  const areaName = useAreaName(plan.startAreaId);
  const { editPlan } = usePlanEdits(planId);
  const [openField, setOpenField] = useState<Field>();

  const setFields = (changes: Partial<Plan>): void => editPlan((currentPlan) => ({ ...currentPlan, ...changes }));
  const getSheetProps = (field: Field): { title: string; onClose: () => void } => ({
    title: t(`editor.${field}`),
    onClose: () => setOpenField(undefined),
  });

  function renderChip(field: Field, icon: IconName, valueLabel: string | undefined): ReactElement {
    const fieldName = t(`editor.${field}`);
    return (
      <ToggleChip
        icon={icon}
        label={valueLabel ?? fieldName}
        accessibilityLabel={`${fieldName}: ${valueLabel ?? t('editor.notSet')}`}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <ChipGroup>
      {renderChip('date', 'event', plan.date && formatDate(plan.date, 'weekdayShort'))}
      {renderChip('startTime', 'schedule', plan.startTime)}
      {renderChip('mode', MODE_ICONS[plan.mode], t(`modes.${plan.mode}`))}
      {renderChip('startArea', 'near-me', areaName)}
      {renderChip('returnTime', 'alarm', plan.returnTime && t('editor.backBy', { time: plan.returnTime }))}

      {openField === 'date' && (
        <DateTimeSheet
          {...getSheetProps('date')}
          mode="date"
          value={plan.date ?? today}
          onChange={(date) => setFields({ date })}
          onClear={plan.date ? () => setFields({ date: undefined }) : undefined}
        />
      )}
      {openField === 'startTime' && (
        <DateTimeSheet
          {...getSheetProps('startTime')}
          message={t('editor.startTimeHint')}
          mode="time"
          value={plan.startTime}
          onChange={(startTime) => setFields({ startTime })}
        />
      )}
      {openField === 'returnTime' && (
        <DateTimeSheet
          {...getSheetProps('returnTime')}
          message={t('editor.returnTimeHint')}
          mode="time"
          value={plan.returnTime ?? SUGGESTED_RETURN_TIME}
          onChange={(returnTime) => setFields({ returnTime })}
          onClear={plan.returnTime ? () => setFields({ returnTime: undefined }) : undefined}
        />
      )}
      {openField === 'mode' && (
        <OptionSheet
          {...getSheetProps('mode')}
          options={TRAVEL_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`), icon: MODE_ICONS[mode] }))}
          selectedValue={plan.mode}
          onSelect={(mode) => editPlan((currentPlan, guideIndex) => setMode(currentPlan, mode, guideIndex))}
        />
      )}
      {openField === 'startArea' && (
        <OptionSheet
          {...getSheetProps('startArea')}
          options={areaOptions}
          selectedValue={plan.startAreaId}
          onSelect={(startAreaId) => setFields({ startAreaId })}
        />
      )}
    </ChipGroup>
  );
}
