import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type Props = { title: string; message?: string; items: readonly MenuItem[]; onClose: () => void };

/** A list of commands. Choosing one closes the sheet before the command runs. */
export function MenuSheet({ title, message, items, onClose }: Props): ReactElement {
  return (
    <ModalSheet title={title} message={message} onClose={onClose}>
      {items.map(({ onPress, isDisabled, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          disabled={isDisabled}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ModalSheet>
  );
}
