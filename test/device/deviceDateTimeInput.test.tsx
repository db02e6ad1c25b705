import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker, nativeTimePicker } from '../support/deviceModuleMocks';
// Imported after the mocks, because the picker reads its native modules on import.
import { deviceDateTimeInput } from '../../src/services/device/deviceDateTimeInput';

/** Opens the platform's native picker on `value` and chooses `chosenDate` in it. */
async function chooseInPicker(mode: 'date' | 'time', value: string, chosenDate: Date) {
  const onChange = jest.fn();
  const nativeResult = { timestamp: chosenDate.getTime(), utcOffset: -chosenDate.getTimezoneOffset() };

  if (Platform.OS === 'android') {
    const nativePicker = mode === 'date' ? nativeDatePicker : nativeTimePicker;
    nativePicker.open.mockResolvedValueOnce({ action: `${mode}SetAction`, ...nativeResult });
    await act(async () => deviceDateTimeInput.openDialog({ mode, value, onChange, onDismiss: jest.fn() }));
    return { onChange, initialDate: new Date(nativePicker.open.mock.lastCall[0].value) };
  }

  render(<deviceDateTimeInput.Picker {...{ mode, value, onChange }} label="Start" language="en" scheme="light" />);
  const picker = screen.getByLabelText('Start');
  fireEvent(picker, 'change', { nativeEvent: nativeResult });
  return { onChange, initialDate: new Date(picker.props.date) };
}

test('Android presents a dialog, and iOS an inline picker', () => {
  expect(deviceDateTimeInput.presentation).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});

test("the picker opens on the stored day in the device's zone", async () => {
  const { initialDate } = await chooseInPicker('date', '2027-06-01', new Date());

  expect(initialDate).toEqual(new Date(2027, 5, 1, 12));
});

test("the picker opens on the stored time in the device's zone", async () => {
  const { initialDate } = await chooseInPicker('time', '02:30', new Date());

  expect([initialDate.getHours(), initialDate.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['its first minute', new Date(2027, 11, 31, 0, 0)],
  ['its last minute', new Date(2027, 11, 31, 23, 59)],
])('a day that the picker returns at %s does not shift', async (_description, chosenDate) => {
  const { onChange } = await chooseInPicker('date', '2027-06-01', chosenDate);

  expect(onChange.mock.calls).toEqual([['2027-12-31']]);
});

test.each([
  ['00:05', new Date(2027, 0, 15, 0, 5)],
  ['23:30', new Date(2027, 0, 15, 23, 30)],
])('the chosen time %s is returned on the 24-hour clock', async (expected, chosenDate) => {
  const { onChange } = await chooseInPicker('time', '09:00', chosenDate);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

if (Platform.OS === 'android') {
  test.each([
    ['dismissedAction', 'onDismiss'],
    ['neutralButtonAction', 'onClear'],
  ])("the dialog's %s calls only %s", async (action, expectedHandler) => {
    const calledHandlers: string[] = [];
    nativeDatePicker.open.mockResolvedValueOnce({ action });

    await act(async () =>
      deviceDateTimeInput.openDialog({
        mode: 'date',
        value: '2027-06-01',
        onChange: () => calledHandlers.push('onChange'),
        onDismiss: () => calledHandlers.push('onDismiss'),
        clearButton: { label: 'No date', onPress: () => calledHandlers.push('onClear') },
      }),
    );

    expect(calledHandlers).toEqual([expectedHandler]);
  });
}
