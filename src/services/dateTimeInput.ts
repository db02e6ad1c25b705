import type { ComponentType } from 'react';

export type DateTimeField = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. Neither depends on the device's zone. */
  value: string;
  onChange: (value: string) => void;
};

export type DateTimeDialogRequest = DateTimeField & {
  onDismiss: () => void;
  clearButton?: { label: string; onPress: () => void };
};

/** Android presents a dialog of its own; iOS has a picker that the app places in a sheet. */
export type DateTimeInput =
  | { presentation: 'dialog'; openDialog: (request: DateTimeDialogRequest) => void }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };

export type InlinePickerProps = DateTimeField & { label: string; language: string; scheme: 'light' | 'dark' };
