import './deviceModuleMocks';

import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import guide from '../../assets/guide/guide.json';
import { pressControl } from './interactions';

/** The built-in guide's first day route. */
export const ITINERARY = guide.itineraries[0];

/** Evaluates index.ts with the build-time `settings` and returns the component that it registers. Call it once. */
export function loadProductionEntry(settings: Record<string, string>): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  Object.assign(process.env, settings);
  require('../../index');
  // Expo first registers a placeholder under the same name.
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  return getRootComponent();
}

/** Renders the app and waits for Home. */
export async function mountRootComponent(RootComponent: ComponentType) {
  render(<RootComponent />);
  await screen.findAllByRole('tab');
  await act(async () => {});
}

/** Goes from Home to the editor, with a draft of `ITINERARY`. */
export async function openItineraryDraft() {
  await pressControl('Plan your day');
  await pressControl(new RegExp(`^${ITINERARY.title.en}`));
  await pressControl('Use this plan');
}
