import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Area } from '../../lib/guide/schema';
import { OptionSheet } from '../../ui/OptionSheet';
import { ToggleChip } from '../../ui/ToggleChip';
import { useAreaOptions } from './useAreaOptions';

type Props = {
  title: string;
  areas: readonly Area[];
  /** Undefined stands for all areas. */
  areaId: string | undefined;
  onChange: (areaId: string | undefined) => void;
};

export function AreaFilterChip({ title, areas, areaId, onChange }: Props): ReactElement {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [{ value: undefined, label: t('common.allAreas') }, ...useAreaOptions(areas)];
  const label = options.find((option) => option.value === areaId)?.label ?? title;
  return (
    <>
      <ToggleChip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        hasOptions
        isSelected={areaId !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={areaId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
