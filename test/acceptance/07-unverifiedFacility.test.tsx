import { screen, within } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';

test('acceptance check 7: an unverified shower shows the "Unverified" label on Place Detail', async () => {
  await launchApp();
  await pressControl('Beaches');
  await pressControl(/^Bitez Beach/);

  const showerRow = within(screen.getByLabelText('Showers, Unverified'));
  expect(showerRow.getByText('Showers')).toBeVisible();
  expect(showerRow.getByText('Unverified')).toBeVisible();
});
