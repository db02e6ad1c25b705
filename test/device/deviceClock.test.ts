import { AppState } from 'react-native';

import { deviceClock } from '../../src/services/device/deviceClock';

const removeAppStateListener = jest.fn();
const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

beforeEach(() => {
  jest.clearAllMocks();
  addAppStateListener.mockReturnValue({ remove: removeAppStateListener });
  jest.setSystemTime(new Date('2027-07-01T09:00:45Z'));
});

test("getTime returns the device's time", () => {
  expect(deviceClock.getTime()).toEqual(new Date('2027-07-01T09:00:45Z'));
});

test('a listener is notified at the start of each minute', () => {
  const notificationTimes: string[] = [];
  deviceClock.subscribe(() => notificationTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(120_000);

  expect(notificationTimes).toEqual(['2027-07-01T09:01:00.000Z', '2027-07-01T09:02:00.000Z']);
});

test('a listener is notified when the app returns to the foreground', () => {
  const listener = jest.fn();
  deviceClock.subscribe(listener);

  const [, handleAppStateChange] = addAppStateListener.mock.lastCall!;
  handleAppStateChange('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a listener that unsubscribes during a notification gets no further one', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = deviceClock.subscribe(listener);

  jest.advanceTimersByTime(300_000);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(removeAppStateListener).toHaveBeenCalledTimes(1);
});
