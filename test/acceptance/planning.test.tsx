import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { createFixturePlan } from '../support/fixturePlan';
import { advanceTime, pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { dropStop, getStopNames, launchEditor, openPlan, startTownWalk } from '../support/planInteractions';

test('check 1: half day by car shows "No itinerary fits"', async () => {
  await launchApp({ guide: require('../../assets/guide/guide.json') });
  await pressControl(/^Plan your day/);
  await pressControl('Half day');
  await pressControl('Drive');
  expect(screen.getByText('No itinerary fits')).toBeOnTheScreen();
});

test('check 2: a plan saved from an itinerary is listed with the same stops', async () => {
  await launchApp();
  await startTownWalk();
  await pressControl('Save');
  expect(screen.getByRole('tab', { name: 'Plans' })).toBeSelected();
  expect(screen.getAllByText('Town walk')).toHaveLength(1);
  expect(screen.getByText('Bodrum Castle · Mausoleum · Ancient Theatre')).toBeOnTheScreen();
});

test('check 3: 90 minutes at stop 1 moves the arrival at stop 2 to 10:45', async () => {
  await launchApp();
  await startTownWalk();
  expect(screen.getByLabelText('Stop 2, arrive 10:15')).toHaveTextContent('10:15');
  for (let step = 0; step < 6; step += 1) await pressControl(/^5 minutes more at stop 1/);
  expect(screen.getByLabelText('Stop 2, arrive 10:45')).toHaveTextContent('10:45');
});

test('check 4: stop 3 dragged to position 1 stays there after a restart', async () => {
  const app = await launchEditor();
  await dropStop(2, 0);
  await pressControl('Save');
  await app.restart();
  await openPlan('Old town');
  expect(getStopNames()).toEqual(['Ancient Theatre', 'Bodrum Castle', 'Mausoleum']);
});

test('check 6: Recalculate in airplane mode gives approximate estimates', async () => {
  const plan = createFixturePlan(['theatre', 'marina', 'bitez-beach']);
  plan.stops = plan.stops.map((stop, index) =>
    index === 0 ? stop : { ...stop, travelMinutesFromPrev: 1, travelSource: 'live' },
  );
  const app = await launchEditor(plan, { conditions: { isOffline: true } });
  await pressControl('Recalculate travel');
  expect(screen.getByText('approx. 12 min · 840 m')).toHaveStyle({ fontFamily: 'Inter-Italic' });
  expect(screen.getByText('approx. 1 h 15 min · 5.6 km')).toHaveStyle({ fontFamily: 'Inter-Italic' });
  await pressControl('Save');
  expect(
    app
      .getStoredPlans()[0]
      .stops.slice(1)
      .map((stop) => stop.travelSource),
  ).toEqual(['estimate', 'estimate']);
});

describe('check 9', () => {
  async function swipeToDelete(title: string) {
    // The event bubbles from the title to the swipeable row, which needs its width.
    const titleText = screen.getByText(title);
    await act(async () => fireEvent(titleText, 'layout', { nativeEvent: { layout: { width: 360, height: 180 } } }));
    await advanceTime(100);
    const panGesture = screen
      .UNSAFE_getAllByType(GestureDetector)
      .map((detector) => detector.props.gesture)
      .find((gesture) => gesture.handlerName === 'PanGestureHandler');
    await act(async () =>
      fireGestureHandler(panGesture, [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: -20 },
        { translationX: -240 },
        { state: State.END, translationX: -240, velocityX: -500 },
      ]),
    );
    await advanceTime(1000);
  }

  test('a swipe deletes the plan', async () => {
    const plan = createFixturePlan();
    const app = await launchApp({ plans: [plan] });
    await selectTab('Plans');
    await swipeToDelete(plan.title);
    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    expect(app.getStoredPlans()).toEqual([]);
  });

  test('Undo in the toast restores the swiped plan', async () => {
    const plan = createFixturePlan();
    const app = await launchApp({ plans: [plan] });
    await selectTab('Plans');
    await swipeToDelete(plan.title);
    await pressControl('Undo');
    expect(screen.getByText('Old town')).toBeOnTheScreen();
    expect(app.getStoredPlans()).toEqual([plan]);
  });
});
