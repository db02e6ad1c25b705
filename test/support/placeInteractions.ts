import { screen } from '@testing-library/react-native';

import type { Guide, Place } from '../../src/lib/guide/schema';
import { fixtureGuide } from './fixtureGuide';
import { enterText, pressControl } from './interactions';

export function createGuideWithPlaces(...places: Place[]): Guide {
  return { ...fixtureGuide, places, itineraries: [] };
}

/** Starts on Home, in English. */
export async function searchGuide(query: string) {
  await pressControl('Search the guide');
  await enterText('Place, area or category', query);
}

/** Starts on Home, in English, and ends on Place Detail. */
export async function openPlace(name: string) {
  await searchGuide(name);
  await pressControl(new RegExp(`^${name}`));
}

/** Returns the names of the listed places, read from their hearts, in English. */
export function getListedPlaceNames() {
  const heartLabel = /^(?:Add|Remove) (.+) (?:to|from) favourites$/;
  return screen
    .queryAllByRole('button', { name: heartLabel })
    .map((heart) => heart.props.accessibilityLabel.match(heartLabel)[1]);
}
