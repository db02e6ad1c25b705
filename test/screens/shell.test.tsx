import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';

test('the first launch opens on the Explore tab', async () => {
  await launchApp();
  expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
});
