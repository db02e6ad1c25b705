import { screen } from '@testing-library/react-native';

import { encodeRecord } from '../../src/lib/storage/recordFormat';
import { createFixturePlan } from '../support/fixturePlan';
import { enterText, pressControl } from '../support/interactions';
import { addNote, doubleTap, dropStop, getStopNames, launchEditor, pickValue } from '../support/planInteractions';

async function removeStop(stopNumber: number) {
  await pressControl(new RegExp(`^Options for stop ${stopNumber},`));
  await pressControl('Remove stop');
}

describe('order', () => {
  test('"Move up" reorders without a drag', async () => {
    await launchEditor();
    await pressControl(/^Options for stop 3/);
    await pressControl('Move up');
    expect(getStopNames()).toEqual(['Bodrum Castle', 'Ancient Theatre', 'Mausoleum']);
  });

  test('a note follows its stop to the first position, which has no inbound leg', async () => {
    const app = await launchEditor();
    await addNote(3, 'Best view');
    await dropStop(2, 0);
    await pressControl('Save');
    const [firstStop] = app.getStoredPlans()[0].stops;
    expect(firstStop).toMatchObject({ placeId: 'theatre', note: 'Best view' });
    expect(firstStop.travelMinutesFromPrev).toBeUndefined();
  });
});

describe('adding and removing', () => {
  test('a searched place is appended', async () => {
    await launchEditor();
    await pressControl('Add stop');
    await enterText('Search places', 'bitez');
    await pressControl(/^Bitez Beach/);
    expect(getStopNames().at(-1)).toBe('Bitez Beach');
  });

  test('a double tap on a place adds one stop', async () => {
    await launchEditor();
    await pressControl('Add stop');
    await doubleTap(/^Bitez Beach/);
    expect(getStopNames()).toHaveLength(4);
  });

  test('favourites are offered first', async () => {
    await launchEditor(createFixturePlan(), { storedItems: { favourites: encodeRecord(['orak-island']) } });
    await pressControl('Add stop');
    expect(screen.getAllByText(/^(Orak Island|Ancient Theatre)$/)[0]).toHaveTextContent('Orak Island');
  });

  test('a plan of 15 stops refuses another', async () => {
    await launchEditor(createFixturePlan(Array(15).fill('castle')));
    await pressControl('Add stop');
    expect(screen.getByText('This plan is full: it holds up to 15 stops')).toBeOnTheScreen();
  });

  test('removing the second visit of a place keeps the minutes and note of the first', async () => {
    const app = await launchEditor(createFixturePlan(['marina', 'castle', 'marina']));
    await addNote(1, 'Coffee');
    await pressControl(/^5 minutes more at stop 3/);
    await removeStop(3);
    await pressControl('Save');
    expect(app.getStoredPlans()[0].stops).toMatchObject([
      { placeId: 'marina', visitMinutes: 30, note: 'Coffee' },
      { placeId: 'castle' },
    ]);
  });

  test('Undo returns a removed stop with its note', async () => {
    await launchEditor();
    await addNote(2, 'Tickets');
    await removeStop(2);
    await pressControl('Undo');
    expect(screen.getByLabelText('Note for stop 2, Mausoleum')).toHaveDisplayValue('Tickets');
  });

  test('a later edit withdraws the Undo that would revert it', async () => {
    await launchEditor();
    await removeStop(2);
    await addNote(1, 'Tickets');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('times', () => {
  test('the stepper stops at 5 minutes', async () => {
    const plan = createFixturePlan();
    plan.stops[0].visitMinutes = 10;
    await launchEditor(plan);
    await pressControl(/^5 minutes less at stop 1/);
    expect(screen.getByRole('button', { name: /^5 minutes less at stop 1/ })).toBeDisabled();
  });

  test('the stepper stops at 480 minutes', async () => {
    const plan = createFixturePlan();
    plan.stops[0].visitMinutes = 475;
    await launchEditor(plan);
    await pressControl(/^5 minutes more at stop 1/);
    expect(screen.getByRole('button', { name: /^5 minutes more at stop 1/ })).toBeDisabled();
  });

  test('the row above the first stop says when to leave the start area', async () => {
    await launchEditor();
    await pressControl(/^Start area:/);
    await pressControl('Bitez', 'radio');
    expect(screen.getByText('Leave Bitez by 07:49')).toBeOnTheScreen();
  });

  test('a plan that ends after 24:00 warns and marks later times', async () => {
    await launchEditor();
    await pickValue('Start time', '23:15');
    expect(screen.getByText('Plan runs past midnight')).toBeOnTheScreen();
    expect(screen.getByText('00:30 +1')).toBeOnTheScreen();
  });

  test('minutes entered for a leg move the arrival and lose "approx."', async () => {
    await launchEditor();
    await pressControl(/^Travel to Mausoleum/);
    await pressControl('45 min');
    await pressControl('Done');
    expect(screen.getByLabelText('Stop 2, arrive 10:45')).toBeOnTheScreen();
    expect(screen.getByText('45 min · 1.1 km')).toBeOnTheScreen();
  });

  test('a boat-only place gets no walking estimate and marks the total incomplete', async () => {
    await launchEditor();
    await pressControl('Add stop');
    await pressControl(/^Orak Island/);
    expect(screen.getByRole('button', { name: 'Travel to Orak Island: By boat' })).toBeOnTheScreen();
    expect(screen.getByText(/The total is incomplete/)).toBeOnTheScreen();
  });

  test('Undo reverts Recalculate', async () => {
    const plan = createFixturePlan();
    plan.stops[1].travelMinutesFromPrev = 50;
    await launchEditor(plan);
    await pressControl('Recalculate travel');
    expect(screen.getByLabelText('Stop 2, arrive 10:15')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByLabelText('Stop 2, arrive 10:50')).toBeOnTheScreen();
  });
});

test('the start areas are listed by name', async () => {
  await launchEditor();
  await pressControl(/^Start area:/);
  expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual(['Bitez', 'Bodrum']);
});
