import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

const DOWNLOAD_MILLISECONDS = 2000;

test('a hash mismatch in a manual check shows the failure and keeps the data version', async () => {
  const app = await launchApp();
  await selectTab('Settings');
  await app.setConditions({ hasGuideUpdate: true, hostResponse: 'badHash' });
  await pressControl('Check for updates');
  await advanceTime(DOWNLOAD_MILLISECONDS);
  expect(screen.getByText('Update failed, using saved guide')).toBeOnTheScreen();
  expect(screen.getByText('Data version 1')).toBeOnTheScreen();
});

test('a hash mismatch in the check at launch shows the failure and keeps the data version', async () => {
  await launchApp({ conditions: { hasGuideUpdate: true, hostResponse: 'badHash' } });
  await advanceTime(DOWNLOAD_MILLISECONDS);
  expect(screen.getByText('Update failed, using saved guide')).toBeOnTheScreen();
  await selectTab('Settings');
  expect(screen.getByText('Data version 1')).toBeOnTheScreen();
});
