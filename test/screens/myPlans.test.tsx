import { fireEvent, act, screen } from '@testing-library/react-native';

import { encodeRecord } from '../../src/lib/storage/recordFormat';
import { createFixturePlan } from '../support/fixturePlan';
import { advanceTime, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { startTownWalk } from '../support/planInteractions';

const createDatedPlan = (title: string, day: number) =>
  createFixturePlan(undefined, { title, updatedAt: `2027-06-0${day}T08:00:00.000Z` });
const plans = [createDatedPlan('Plan B', 2), createDatedPlan('Plan A', 3), createDatedPlan('Plan C', 1)];

/** The list recycles its rows, so their order is their position, not their order in the tree. */
function getListedTitles(): string[] {
  const getRowIndex = (node: ReturnType<typeof screen.getByText>): number =>
    node.props.index ?? getRowIndex(node.parent!);
  return screen
    .getAllByText(/^Plan [A-C]/)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((text) => text.props.children);
}

async function launchMyPlans(options: Parameters<typeof launchApp>[0] = { plans }) {
  const app = await launchApp(options);
  await selectTab('Plans');
  return app;
}

async function choosePlanCommand(title: string, command: string) {
  await pressControl(`Options for ${title}`);
  await pressControl(command);
}

test('the most recently updated plan is first', async () => {
  await launchMyPlans();
  expect(getListedTitles()).toEqual(['Plan A', 'Plan B', 'Plan C']);
});

test('the empty state links to the itineraries', async () => {
  await launchMyPlans({});
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  await pressControl('Browse day routes');
  expect(screen.getByText('Town walk')).toBeOnTheScreen();
});

test('two deleted plans both return to their positions', async () => {
  await launchMyPlans();
  await choosePlanCommand('Plan A', 'Delete plan');
  await choosePlanCommand('Plan B', 'Delete plan');
  expect(getListedTitles()).toEqual(['Plan C']);
  for (const undoButton of screen.getAllByRole('button', { name: 'Undo' }))
    await act(async () => fireEvent.press(undoButton));
  expect(getListedTitles()).toEqual(['Plan A', 'Plan B', 'Plan C']);
});

test('the Undo toast expires', async () => {
  await launchMyPlans();
  await choosePlanCommand('Plan A', 'Delete plan');
  await advanceTime(10_000);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an Undo that cannot be written keeps the plan as a draft', async () => {
  await launchMyPlans({ plans, conditions: { isStorageFull: true } });
  await choosePlanCommand('Plan A', 'Delete plan');
  await pressControl('Undo');
  expect(screen.getByRole('button', { name: /^Continue editing, Plan A/ })).toBeOnTheScreen();
});

test('a duplicate is saved beside its original', async () => {
  const app = await launchMyPlans({ plans: [plans[1]] });
  await choosePlanCommand('Plan A', 'Duplicate');
  await pressControl('Save');
  expect(app.getStoredPlans()).toMatchObject([plans[1], { title: 'Plan A (copy)', stops: plans[1].stops }]);
});

test('an unreadable record is reported and kept, and hides no other plan', async () => {
  const app = await launchMyPlans({ plans, storedItems: { 'plan:damaged': '{"formatVersion":1,"da' } });
  expect(screen.getByText(/^1 plan can't be read/)).toBeOnTheScreen();
  expect(getListedTitles()).toHaveLength(3);
  expect(app.storedItems.has('plan:damaged')).toBe(true);
});

describe('a storage that cannot be listed', () => {
  const conditions = { isStorageLocked: true };

  test('loads the plans on a retry', async () => {
    const app = await launchMyPlans({ plans, conditions });
    await app.setConditions({ isStorageLocked: false });
    await pressControl('Try again');
    expect(getListedTitles()).toHaveLength(3);
  });

  test('loads the drafts on a retry', async () => {
    const app = await launchMyPlans({ storedItems: { [`draft:${plans[0].id}`]: encodeRecord(plans[0]) }, conditions });
    await app.setConditions({ isStorageLocked: false });
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: /^Continue editing, Plan B/ })).toBeOnTheScreen();
  });

  test('is still reported after a new plan is saved', async () => {
    await launchApp({ conditions });
    await startTownWalk();
    await pressControl('Save');
    expect(screen.getByText("Couldn't open your plans")).toBeOnTheScreen();
  });
});
