import type { ReactElement } from 'react';

import type { DateTimeInput, InlinePickerProps } from '../../src/services/dateTimeInput';

export const browserDateTimeInput: DateTimeInput = { presentation: 'inline', Picker: BrowserPicker };

function BrowserPicker({ mode, value, label, scheme, onChange }: InlinePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        padding: 14,
        border: '1px solid gray',
        borderRadius: 12,
        font: '20px Inter-Regular',
        colorScheme: scheme,
      }}
    />
  );
}
