import { screen } from '@testing-library/react-native';

import { createFixturePlan } from '../support/fixturePlan';
import { getListedDistances, launchMap } from '../support/mapInteractions';
import { getStopNames, openPlan } from '../support/planInteractions';

test('check 5: in airplane mode the map shows its message and the list by distance', async () => {
  await launchMap({ conditions: { isOffline: true } });
  expect(screen.getByText('Map needs internet')).toBeOnTheScreen();
  expect(getListedDistances()).toEqual([
    'Bodrum · 450 m',
    'Bodrum · 660 m',
    'Bodrum · 700 m',
    'Bodrum · 740 m',
    'Bitez · 4.9 km',
    'Bodrum · 16 km',
  ]);
});

test('check 5: a saved plan still opens after the offline map', async () => {
  await launchMap({ conditions: { isOffline: true }, plans: [createFixturePlan()] });
  await openPlan('Old town');
  expect(getStopNames()).toEqual(['Bodrum Castle', 'Mausoleum', 'Ancient Theatre']);
});
