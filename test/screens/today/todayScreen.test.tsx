import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';

// Castle 09:00–10:00; mausoleum 10:15–11:15; theatre 11:21–12:21.
const plan = createFixturePlan(undefined, { date: '2027-07-10' });

async function openTodayAt(time, todayPlan = plan, storedItems = {}) {
  const app = await launchApp({
    plans: [todayPlan],
    storedItems,
    conditions: { fixedTime: `2027-07-10T${time}+03:00` },
  });
  await pressControl(/^Today: /);
  return app;
}

async function reportDelay(minutes) {
  await pressControl("I'm running late");
  await pressControl(new RegExp(`^\\+${minutes} min`));
}

const getArrivalTimes = () => screen.getAllByLabelText(/^Stop \d, arrive/).map((element) => element.props.children);

describe('the day', () => {
  test('stops are marked as done and current', async () => {
    await openTodayAt('10:30');
    expect(screen.getByRole('button', { name: /^Bodrum Castle/ })).toHaveTextContent(/Done/);
    expect(screen.getByRole('button', { name: /^Mausoleum/ })).toHaveTextContent(/Now/);
  });

  test('the progress counts finished stops', async () => {
    await openTodayAt('10:30');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 3 });
  });

  test('Edit plan opens the editor', async () => {
    await openTodayAt('10:30');
    await pressControl('Edit plan');
    expect(screen.getByDisplayValue('Old town')).toBeOnTheScreen();
  });

  test('a plan whose date has passed leads to the other plans', async () => {
    const app = await openTodayAt('10:30');
    await app.setConditions({ fixedTime: '2027-07-12T08:00+03:00' });
    await pressControl('Open your plans');
    expect(screen.getByRole('tab', { name: 'Plans' })).toBeSelected();
  });
});

describe("I'm running late", () => {
  test('the total delay is announced to screen readers', async () => {
    await openTodayAt('10:30');
    await reportDelay(15);
    await reportDelay(5);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Running 20\u00a0min late');
  });

  test('the remaining times move and past ones stay', async () => {
    await openTodayAt('10:30');
    await reportDelay(15);
    expect(getArrivalTimes()).toEqual(['09:00', '10:15', '11:36']);
  });

  test('before the start every time moves', async () => {
    await openTodayAt('08:00');
    await reportDelay(30);
    expect(getArrivalTimes()).toEqual(['09:30', '10:45', '11:51']);
  });

  test('Undo removes only the latest delay', async () => {
    await openTodayAt('09:30');
    await reportDelay(15);
    await reportDelay(30);
    await pressControl('Undo the last delay');
    expect(getArrivalTimes()).toEqual(['09:00', '10:30', '11:36']);
  });

  test('a delay survives a restart', async () => {
    const app = await openTodayAt('09:30');
    await reportDelay(15);
    await app.restart();
    expect(screen.getByText('Running 15 min late')).toBeOnTheScreen();
    expect(screen.getByText('Leave at 10:15')).toBeOnTheScreen();
  });

  test('the saved plan and its draft are unchanged', async () => {
    const draftKey = `draft:${plan.id}`;
    const draftRecord = encodeRecord({ ...plan, title: 'Unsaved title' });
    const app = await openTodayAt('09:30', plan, { [draftKey]: draftRecord });
    await reportDelay(15);
    expect(app.getStoredPlans()).toEqual([plan]);
    expect(app.storedItems.get(draftKey)).toBe(draftRecord);
  });

  test('a delay that cannot be stored applies and is reported', async () => {
    const app = await openTodayAt('09:30');
    await app.setConditions({ isStorageFull: true });
    await reportDelay(15);
    expect(screen.getByText('Leave at 10:15')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't save that on this phone/)).toBeOnTheScreen();
  });

  test('an option counts the warnings that it would cause', async () => {
    await openTodayAt('09:30', { ...plan, returnTime: '13:00' });
    await pressControl("I'm running late");
    expect(screen.getByRole('button', { name: '+5 min, Day ends at 12:26' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '+45 min, Day ends at 13:06 · 1 new warning' })).toBeOnTheScreen();
  });

  test('a visit pushed past closing time is named in a warning', async () => {
    await openTodayAt('17:00', createFixturePlan(['castle'], { date: '2027-07-10', startTime: '17:45' }));
    await reportDelay(30);
    expect(screen.getByText(/^Bodrum Castle: .*19:00/)).toBeOnTheScreen();
  });

  test('a warning is removed once its stop is done', async () => {
    const app = await openTodayAt('17:00', { ...plan, startTime: '17:45' });
    await reportDelay(30);
    await app.setConditions({ fixedTime: '2027-07-10T19:20+03:00' });
    expect(screen.queryByText(/^Bodrum Castle: /)).toBeNull();
  });

  test('a moved stop shows its planned time', async () => {
    await openTodayAt('10:30');
    await reportDelay(15);
    expect(screen.getByRole('button', { name: /^Ancient Theatre/ })).toHaveTextContent(/Moved from 11:21/);
  });

  test('a missed return time has a warning', async () => {
    await openTodayAt('09:30', { ...plan, returnTime: '13:00' });
    await reportDelay(45);
    expect(screen.getByText("You'd be back after 13:00")).toBeOnTheScreen();
  });
});
