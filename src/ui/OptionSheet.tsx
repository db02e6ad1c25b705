import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export type Option<Value> = { value: Value; label: string; icon?: IconName };

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A single choice from a list. Choosing an option closes the sheet. */
export function OptionSheet<Value>({ title, options, selectedValue, onSelect, onClose }: Props<Value>): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      {options.map(({ value, label, icon }) => (
        <ListRow
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          label={label}
          icon={icon}
          trailing={value === selectedValue && <Icon name="check" color="primary" />}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </ModalSheet>
  );
}
