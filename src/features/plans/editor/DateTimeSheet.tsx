import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { DateTimeDialogRequest, DateTimeField, InlinePickerProps } from '../../../services/dateTimeInput';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { ActionButton } from '../../../ui/ActionButton';
import { ModalSheet, SheetSection } from '../../../ui/ModalSheet';

type Props = DateTimeField & {
  title: string;
  message?: string;
  /** Present when the field is optional and has a value. */
  onClear?: () => void;
  onClose: () => void;
};

/** Asks for a date or time with the platform's picker, and closes after any outcome. */
export function DateTimeSheet({ onChange, onClear, ...props }: Props): ReactElement {
  const { dateTimeInput } = useServices();
  const closingProps: Props = {
    ...props,
    onChange: (value) => {
      props.onClose();
      onChange(value);
    },
    onClear:
      onClear &&
      (() => {
        props.onClose();
        onClear();
      }),
  };
  return dateTimeInput.presentation === 'dialog' ? (
    <PickerDialog {...closingProps} openDialog={dateTimeInput.openDialog} />
  ) : (
    <PickerSheet {...closingProps} Picker={dateTimeInput.Picker} />
  );
}

function PickerDialog({
  openDialog,
  mode,
  value,
  onChange,
  onClear,
  onClose,
}: Props & { openDialog: (request: DateTimeDialogRequest) => void }): null {
  const { t } = useLocalization();
  const showDialog = useEffectEvent(() =>
    openDialog({
      mode,
      value,
      onChange,
      onDismiss: onClose,
      clearButton: onClear && { label: t('editor.clear'), onPress: onClear },
    }),
  );
  useEffect(() => showDialog(), []);
  return null;
}

function PickerSheet({
  Picker,
  title,
  message,
  mode,
  value,
  onChange,
  onClear,
  onClose,
}: Props & { Picker: ComponentType<InlinePickerProps> }): ReactElement {
  const { t, language } = useLocalization();
  const { scheme } = useTheme();
  const [pendingValue, setPendingValue] = useState(value);
  return (
    <ModalSheet title={title} message={message} isDraggable={false} onClose={onClose}>
      <SheetSection>
        <Picker
          label={title}
          language={language}
          scheme={scheme}
          mode={mode}
          value={pendingValue}
          onChange={setPendingValue}
        />
        <ActionButton label={t('common.done')} onPress={() => onChange(pendingValue)} />
        {onClear && <ActionButton variant="text" label={t('editor.clear')} onPress={onClear} />}
      </SheetSection>
    </ModalSheet>
  );
}
