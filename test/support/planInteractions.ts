import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Plan } from '../../src/lib/plan/schema';
import { createFixturePlan } from './fixturePlan';
import { enterText, pressControl, selectTab } from './interactions';
import { launchApp, type LaunchOptions } from './launchApp';

export async function openPlan(title: string) {
  await selectTab('Plans');
  await pressControl(new RegExp(`^${title}`));
}

/** Launches the app with `plan` saved and opens it in the editor. */
export async function launchEditor(plan: Plan = createFixturePlan(), options: LaunchOptions = {}) {
  const app = await launchApp({ plans: [plan], ...options });
  await openPlan(plan.title);
  return app;
}

/** Opens the fixture guide's "Town walk" in the editor as a new plan. */
export async function startTownWalk() {
  await pressControl(/^Plan your day/);
  await pressControl(/^Town walk/);
  await pressControl('Use this plan');
}

/** Returns the editor's stop names in order. */
export function getStopNames(): string[] {
  return screen
    .getAllByLabelText(/^Options for stop/)
    .map((button) => button.props.accessibilityLabel.replace(/^[^,]*, /, ''));
}

/** Completes a drag. The gesture itself needs a layout, so the browser tests cover it. */
export function dropStop(fromIndex: number, toIndex: number) {
  return act(async () => screen.UNSAFE_getByProps({ customHandle: true }).props.onDragEnd({ fromIndex, toIndex }));
}

export async function addNote(stopNumber: number, text: string) {
  await pressControl(new RegExp(`^Add a note to stop ${stopNumber},`));
  await enterText(new RegExp(`^Note for stop ${stopNumber},`), text);
}

export async function pickValue(fieldName: string, value: string) {
  await pressControl(new RegExp(`^${fieldName}:`));
  await enterText(fieldName, value);
  await pressControl('Done');
}

/** Presses twice before any promise settles or any render happens. */
export async function doubleTap(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
