import { screen } from '@testing-library/react-native';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { getListedPlaceNames, openPlace } from '../../support/placeInteractions';

test('without favourites, Search explains how to add one', async () => {
  await launchApp();
  await pressControl('Search the guide');
  expect(screen.getByText('Tap the heart on any place to keep it here.')).toBeVisible();
});

test('favourites survive a restart, most recent first', async () => {
  const app = await launchApp();
  await pressControl('Ancient sites');
  await pressControl('Add Bodrum Castle to favourites');
  await pressControl('Add Mausoleum to favourites');

  await app.restart();
  await pressControl('Search the guide');

  expect(getListedPlaceNames()).toEqual(['Mausoleum', 'Bodrum Castle']);
});

test('a removed favourite stays removed after a restart', async () => {
  const app = await launchApp({ storedItems: { favourites: encodeRecord(['castle', 'marina']) } });
  await pressControl('Search the guide');
  await pressControl('Remove Bodrum Castle from favourites');

  await app.restart();
  await pressControl('Search the guide');

  expect(getListedPlaceNames()).toEqual(['Bodrum Marina']);
});

test('the heart on Place Detail shows in the list after going back', async () => {
  await launchApp();
  await openPlace('Bitez Beach');
  await pressControl('Add Bitez Beach to favourites');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Remove Bitez Beach from favourites' })).toBeVisible();
});

test('a favourite that the guide no longer lists is not shown', async () => {
  await launchApp({ storedItems: { favourites: encodeRecord(['removed-place', 'marina']) } });
  await pressControl('Search the guide');
  expect(getListedPlaceNames()).toEqual(['Bodrum Marina']);
});

test('a favourite that cannot be stored is reported', async () => {
  await launchApp({ conditions: { isStorageFull: true } });
  await pressControl('Beaches');
  await pressControl('Add Bitez Beach to favourites');
  expect(screen.getByText(/^Couldn't save that on this phone/)).toBeVisible();
});
