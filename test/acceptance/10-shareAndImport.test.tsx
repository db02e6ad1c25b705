import { screen } from '@testing-library/react-native';

import { createFixturePlan } from '../support/fixturePlan';
import { pressControl } from '../support/interactions';
import { launchEditor } from '../support/planInteractions';
import { launchWithUrl, sendMessage } from '../support/planSharing';

test('check 10: a shared link opens a preview on a second device, and Save copy stores the plan', async () => {
  const plan = createFixturePlan(undefined, { date: '2027-07-10' });
  const sender = await launchEditor(plan);
  await pressControl('Share');
  const url = (await sendMessage(sender)).split('\n').pop();
  screen.unmount();

  const recipient = await launchWithUrl(url);
  expect(await screen.findByRole('heading', { name: 'Old town' })).toBeOnTheScreen();
  expect(recipient.getStoredPlans()).toEqual([]);
  await pressControl('Save copy');

  expect(await screen.findByRole('button', { name: /^Old town/ })).toBeOnTheScreen();
  expect(recipient.getStoredPlans()).toMatchObject([
    { title: 'Old town', date: '2027-07-10', stops: plan.stops.map(({ id, placeSnapshot, ...stop }) => stop) },
  ]);
});
