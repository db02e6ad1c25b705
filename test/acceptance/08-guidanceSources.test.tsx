import { screen } from '@testing-library/react-native';

import { createFixturePlace } from '../support/fixtureGuide';
import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createGuideWithPlaces } from '../support/placeInteractions';

test('acceptance check 8: beach guidance shows a source title and date', async () => {
  // The place has no other source, so the title on the screen can only belong to the guidance.
  const beach = createFixturePlace({
    id: 'beach',
    category: 'beach',
    name: { en: 'Camel Beach' },
    guidance: [{ kind: 'beach', text: { en: 'The water is shallow.' }, sourceIds: ['survey'] }],
  });
  await launchApp({ guide: createGuideWithPlaces(beach) });
  await pressControl('Beaches');
  await pressControl(/^Camel Beach/);

  expect(screen.getByText('The water is shallow.')).toBeVisible();
  expect(screen.getByText('Fixture Survey')).toBeVisible();
  expect(screen.getByText('2024 · retrieved 11 Jan 2027')).toBeVisible();
});
