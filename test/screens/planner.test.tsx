import { screen } from '@testing-library/react-native';

import { createFixturePlan } from '../support/fixturePlan';
import { pressControl } from '../support/interactions';
import { addNote, getStopNames, launchEditor, pickValue } from '../support/planInteractions';

describe('checks', () => {
  test('a place that closes on Mondays warns on 12 July 2027', async () => {
    await launchEditor(createFixturePlan(['castle'], { date: '2027-07-12' }));
    expect(screen.getByText('May be closed on Mondays')).toBeOnTheScreen();
  });

  test('unknown hours give neither a warning nor "Open"', async () => {
    await launchEditor(createFixturePlan(['theatre'], { date: '2027-07-12' }));
    expect(screen.queryByText(/\b(closed|open)\b/i)).toBeNull();
  });

  test('the sunset is drawn between the stops around it', async () => {
    await launchEditor(createFixturePlan(['marina', 'theatre'], { date: '2027-07-10', startTime: '20:15' }));
    const texts = screen
      .getAllByText(/^(Bodrum Marina|Sunset 20:3\d|Ancient Theatre)$/)
      .map((text) => text.props.children);
    expect(texts).toEqual(['Bodrum Marina', expect.stringMatching(/^Sunset/), 'Ancient Theatre']);
  });

  test('the sunset is drawn after an earlier return', async () => {
    await launchEditor(createFixturePlan(['theatre'], { date: '2027-07-10', returnTime: '12:00' }));
    expect(screen.getAllByText(/^(Sunset|Back in)/).at(-1)).toHaveTextContent(/^Sunset/);
  });

  test('a walking leg over an hour warns on an undated plan', async () => {
    await launchEditor(createFixturePlan(['marina', 'bitez-beach']));
    expect(screen.getByText('A long walk to get here: 1 h 15 min')).toBeOnTheScreen();
  });
});

describe('back by', () => {
  test.each([
    ['11:00', 'Back in Bodrum at 10:13: 47 min to spare before 11:00'],
    ['10:00', 'Back in Bodrum at 10:13: 13 min late for 10:00'],
  ])('a return time of %s shows the margin', async (returnTime, expectedMessage) => {
    await launchEditor(createFixturePlan(['castle']));
    await pickValue('Back by', returnTime);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('best order', () => {
  const createZigzagPlan = (overrides = {}) => createFixturePlan(['marina', 'bitez-beach', 'castle'], overrides);
  const ORIGINAL_ORDER = ['Bodrum Marina', 'Bitez Beach', 'Bodrum Castle'];

  test('the preview shows the saving and changes nothing', async () => {
    await launchEditor(createZigzagPlan());
    await pressControl('Best order');
    expect(screen.getByText('Saves 1 h 5 min of travel')).toBeOnTheScreen();
    await pressControl('Close');
    expect(getStopNames()).toEqual(ORIGINAL_ORDER);
  });

  test('applying it reorders the stops with their notes', async () => {
    await launchEditor(createZigzagPlan());
    await addNote(3, 'Tickets');
    await pressControl('Best order');
    await pressControl('Use this order');
    expect(screen.getByLabelText('Note for stop 2, Bodrum Castle')).toHaveDisplayValue('Tickets');
  });

  test('Undo restores the order', async () => {
    await launchEditor(createZigzagPlan());
    await pressControl('Best order');
    await pressControl('Use this order');
    await pressControl('Undo');
    expect(getStopNames()).toEqual(ORIGINAL_ORDER);
  });

  test('keeping the last stop leaves nothing to reorder among three', async () => {
    await launchEditor(createZigzagPlan());
    await pressControl('Best order');
    await pressControl('Keep the last stop too', 'switch');
    expect(screen.getByText('Your order is already the shortest')).toBeOnTheScreen();
  });

  test('the preview names a warning that the new order would cause', async () => {
    await launchEditor(createZigzagPlan({ date: '2027-07-10', startTime: '07:00' }));
    await pressControl('Best order');
    expect(screen.getByText(/^Bodrum Castle: May be closed when you arrive/)).toBeOnTheScreen();
  });
});
