import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { ChipRow } from '../../ui/ChipRow';
import { ToggleChip } from '../../ui/ToggleChip';
import { EVENT_KINDS, type EventKind, getKindStyle } from './eventKinds';

type Props = {
  /** Undefined stands for all kinds. */
  selectedKind: EventKind | undefined;
  onChange: (kind: EventKind | undefined) => void;
};

export function EventKindChips({ selectedKind, onChange }: Props): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  return (
    <ChipRow>
      <ToggleChip
        label={t('events.filters.all')}
        isSelected={selectedKind === undefined}
        onPress={() => onChange(undefined)}
      />
      {EVENT_KINDS.map((kind) => {
        const { icon, hueName } = getKindStyle(kind);
        const isSelected = kind === selectedKind;
        return (
          <ToggleChip
            key={kind}
            label={t(`events.filters.${kind}`)}
            icon={icon}
            hue={hues[hueName]}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? undefined : kind)}
          />
        );
      })}
    </ChipRow>
  );
}
