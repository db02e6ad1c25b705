import { act, fireEvent, screen } from '@testing-library/react-native';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'link';

/** Presses the control and flushes microtasks. Like a finger, it does not wait for a promise that the handler returns. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function selectTab(name: string) {
  return pressControl(name, 'tab');
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
