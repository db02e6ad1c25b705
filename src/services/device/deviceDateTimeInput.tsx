import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalNoon } from '../../lib/time/calendarDate';
import { parseClockTime } from '../../lib/time/clockTime';
import type { DateTimeDialogRequest, DateTimeField, DateTimeInput, InlinePickerProps } from '../dateTimeInput';

/** A time is picked on a fixed winter day, which no zone's daylight saving change affects. */
const TIME_PICKER_DATE = '2027-01-15';

export const deviceDateTimeInput: DateTimeInput =
  Platform.OS === 'android' ? { presentation: 'dialog', openDialog } : { presentation: 'inline', Picker: InlinePicker };

function openDialog({ onDismiss, clearButton, ...field }: DateTimeDialogRequest): void {
  DateTimePickerAndroid.open({
    ...getPickerProps(field),
    is24Hour: true,
    onDismiss,
    neutralButton: clearButton && { label: clearButton.label },
    onNeutralButtonPress: clearButton?.onPress,
  });
}

function InlinePicker({ label, language, scheme, ...field }: InlinePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getPickerProps(field)}
      accessibilityLabel={label}
      // Only the spinner follows `locale`. British English shows the 24-hour clock that the app uses.
      display="spinner"
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant={scheme}
      style={styles.picker}
    />
  );
}

type PickerProps = { mode: DateTimeField['mode']; value: Date; onValueChange: (event: unknown, date: Date) => void };

/** The pickers read and write a Date's local fields, so no zone conversion takes place in either direction. */
function getPickerProps({ mode, value, onChange }: DateTimeField): PickerProps {
  const localDate = toLocalNoon(mode === 'date' ? value : TIME_PICKER_DATE);
  if (mode === 'time') localDate.setHours(0, parseClockTime(value));
  return {
    mode,
    value: localDate,
    onValueChange: (_event, date) => onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
