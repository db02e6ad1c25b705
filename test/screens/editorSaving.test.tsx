import { act, screen } from '@testing-library/react-native';

import type { DateTimeDialogRequest } from '../../src/services/dateTimeInput';
import { createFixturePlan } from '../support/fixturePlan';
import { enterText, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { addNote, doubleTap, launchEditor, pickValue, startTownWalk } from '../support/planInteractions';

describe('dates', () => {
  test('10 July stays 10 July in the editor and the list on a phone in Los Angeles', async () => {
    await launchEditor();
    await pickValue('Date', '2027-07-10');
    expect(screen.getByText('Sat 10 Jul')).toBeOnTheScreen();
    await pressControl('Save');
    expect(screen.getByText('Sat 10 Jul')).toBeOnTheScreen();
  });

  test('a date change keeps the stops and notes', async () => {
    const plan = createFixturePlan(undefined, { date: '2027-07-10' });
    plan.stops[0].note = 'Tickets';
    const app = await launchEditor(plan);
    await pickValue('Date', '2027-07-12');
    await pressControl('Save');
    expect(app.getStoredPlans()[0]).toMatchObject({ date: '2027-07-12', stops: plan.stops });
  });

  test("a dialog picker's clear button removes the date", async () => {
    const openDialog = jest.fn<void, [DateTimeDialogRequest]>();
    await launchEditor(createFixturePlan(undefined, { date: '2027-07-10' }), {
      services: { dateTimeInput: { presentation: 'dialog', openDialog } },
    });
    await pressControl(/^Date:/);
    await act(async () => openDialog.mock.calls[0][0].clearButton?.onPress());
    expect(screen.getByRole('button', { name: 'Date: not set' })).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test.each([
    ['blank', '   ', 'Give the plan a title'],
    ['81-character', 'a'.repeat(81), 'Shorten the title to 80 characters'],
  ])('Save refuses a %s title', async (_description, title, expectedMessage) => {
    const app = await launchEditor();
    await enterText('Plan title', title);
    await pressControl('Save');
    expect(screen.getAllByText(expectedMessage)).not.toHaveLength(0);
    expect(app.getStoredPlans()[0].title).toBe('Old town');
  });

  test('a title of 80 emoji is saved, because characters are code points', async () => {
    const app = await launchEditor();
    await enterText('Plan title', '🌊'.repeat(80));
    await pressControl('Save');
    expect(app.getStoredPlans()[0].title).toBe('🌊'.repeat(80));
  });

  test('pinyin composed past the limit ends as 500 saved characters', async () => {
    const app = await launchEditor();
    await addNote(1, `${'海'.repeat(499)}hai`);
    expect(screen.getByLabelText(/^Note for stop 1/)).toHaveDisplayValue(`${'海'.repeat(499)}hai`);
    await enterText(/^Note for stop 1/, '海'.repeat(500));
    await pressControl('Save');
    expect(app.getStoredPlans()[0].stops[0].note).toBe('海'.repeat(500));
  });

  test('Save refuses a note of 501 characters and names its stop', async () => {
    await launchEditor();
    await addNote(2, 'a'.repeat(501));
    await pressControl('Save');
    expect(screen.getByText('Too long · 501/500')).toBeOnTheScreen();
    expect(screen.getByText('Shorten the note at stop 2 to 500 characters')).toBeOnTheScreen();
  });

  test('Save refuses a plan without stops', async () => {
    const app = await launchApp();
    await selectTab('Plans');
    await pressControl('New plan');
    await pressControl('Save');
    expect(screen.getByText('Add at least one stop')).toBeOnTheScreen();
    expect(app.getStoredPlans()).toEqual([]);
  });
});

describe('saving', () => {
  test('a double tap on Save stores one plan', async () => {
    const app = await launchApp();
    await startTownWalk();
    await doubleTap('Save');
    expect(app.getStoredPlans()).toHaveLength(1);
  });

  test('a failed write says so and keeps the draft', async () => {
    await launchEditor(createFixturePlan(), { conditions: { isStorageFull: true } });
    await addNote(1, 'Tickets');
    await pressControl('Save');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Note for stop 1/)).toHaveDisplayValue('Tickets');
  });

  test('Save succeeds once the storage has room again', async () => {
    const app = await launchEditor(createFixturePlan(), { conditions: { isStorageFull: true } });
    await addNote(1, 'Tickets');
    await pressControl('Save');
    await app.setConditions({ isStorageFull: false });
    await pressControl('Save');
    expect(app.getStoredPlans()[0].stops[0].note).toBe('Tickets');
  });

  test('a note typed before a process kill is offered as a draft', async () => {
    const app = await launchEditor();
    await addNote(1, 'Tickets');
    await app.restart();
    await pressControl(/^Continue editing/);
    expect(screen.getByLabelText(/^Note for stop 1/)).toHaveDisplayValue('Tickets');
  });
});

describe('leaving', () => {
  async function leaveWithNote(answer: string) {
    const app = await launchEditor();
    await addNote(1, 'Tickets');
    await pressControl('Back');
    await pressControl(answer);
    return app;
  }

  test('Save stores the changes and leaves', async () => {
    const app = await leaveWithNote('Save');
    expect(app.getStoredPlans()[0].stops[0].note).toBe('Tickets');
    expect(screen.getByText('My plans')).toBeOnTheScreen();
  });

  test('"Discard changes" keeps the saved plan and drops the draft', async () => {
    const app = await leaveWithNote('Discard changes');
    expect(app.getStoredPlans()[0].stops[0].note).toBe('');
    expect(screen.getByText('My plans')).toBeOnTheScreen();
    expect(screen.queryByText('Continue editing')).toBeNull();
  });

  test('"Keep editing" stays in the editor', async () => {
    await leaveWithNote('Keep editing');
    expect(screen.getByLabelText(/^Note for stop 1/)).toHaveDisplayValue('Tickets');
  });

  test('a new plan that was left blank is dropped without a question', async () => {
    await launchApp();
    await selectTab('Plans');
    await pressControl('New plan');
    await pressControl('Back');
    expect(screen.getByText('My plans')).toBeOnTheScreen();
    expect(screen.queryByText('Continue editing')).toBeNull();
  });

  test('a new plan with only a title asks', async () => {
    await launchApp();
    await selectTab('Plans');
    await pressControl('New plan');
    await enterText('Plan title', 'Boat day');
    await pressControl('Back');
    expect(screen.getByText('Save this plan?')).toBeOnTheScreen();
  });

  test('an edit that was reverted asks nothing', async () => {
    await launchEditor();
    await pressControl(/^5 minutes more at stop 1/);
    await pressControl(/^5 minutes less at stop 1/);
    await pressControl('Back');
    expect(screen.getByText('My plans')).toBeOnTheScreen();
  });
});
