import { screen } from '@testing-library/react-native';

import { encodeRecord } from '../../src/lib/storage/recordFormat';
import { createFixturePlan } from '../support/fixturePlan';
import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { getStopNames } from '../support/planInteractions';

async function launchAddToPlanSheet(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp(options);
  await pressControl('Beaches');
  await pressControl(/^Bitez Beach/);
  await pressControl('Add to plan');
  return app;
}

test('choosing a saved plan stores the new stop', async () => {
  const app = await launchAddToPlanSheet({ plans: [createFixturePlan(['castle'])] });
  await pressControl(/^Old town/);
  expect(app.getStoredPlans()[0].stops.map((stop) => stop.placeId)).toEqual(['castle', 'bitez-beach']);
});

test('a plan with unsaved changes gets the stop in its draft', async () => {
  const plan = createFixturePlan(['castle']);
  await launchAddToPlanSheet({
    plans: [plan],
    storedItems: { [`draft:${plan.id}`]: encodeRecord({ ...plan, title: 'Renamed' }) },
  });
  await pressControl(/^Renamed/);
  await pressControl('Open');
  expect(screen.getByLabelText('Plan title')).toHaveDisplayValue('Renamed');
  expect(getStopNames()).toEqual(['Bodrum Castle', 'Bitez Beach']);
});

test('"New plan" opens the editor with the place as its stop', async () => {
  await launchAddToPlanSheet();
  await pressControl('New plan');
  expect(getStopNames()).toEqual(['Bitez Beach']);
});

test('a full plan is disabled with the reason', async () => {
  await launchAddToPlanSheet({ plans: [createFixturePlan(Array(15).fill('castle'))] });
  expect(screen.getByRole('button', { name: 'Old town, This plan is full: it holds up to 15 stops' })).toBeDisabled();
});

test('a failed write is reported', async () => {
  await launchAddToPlanSheet({ plans: [createFixturePlan()], conditions: { isStorageFull: true } });
  await pressControl(/^Old town/);
  expect(screen.getByText(/^Couldn't add it/)).toBeOnTheScreen();
});
