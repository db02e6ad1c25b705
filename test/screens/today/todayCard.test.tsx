import { screen } from '@testing-library/react-native';

import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';

// Leave Bodrum 08:47; castle 09:00–10:00; mausoleum 10:15–11:15; theatre 11:21–12:21.
const plan = createFixturePlan(undefined, { date: '2027-07-10' });

const launchAt = (time, plans = [plan]) => launchApp({ plans, conditions: { fixedTime: `2027-07-10T${time}+03:00` } });
const getCard = () => screen.getByRole('button', { name: /^Today: / });

test('a plan on another date has no card', async () => {
  await launchAt('09:30', [{ ...plan, date: '2027-07-11' }]);
  expect(screen.queryByText(/^Today: /)).toBeNull();
});

test('before the start it shows the first stop and when to leave the start area', async () => {
  await launchAt('08:00');
  expect(getCard()).toHaveTextContent(/First stop.*Bodrum Castle.*Leave Bodrum by 08:47.*in 47 min/);
});

test('during a visit it shows the stop, when to leave and the next stop', async () => {
  await launchAt('09:35');
  expect(getCard()).toHaveTextContent(/stop 1 of 3.*Bodrum Castle.*Leave at 10:00.*in 25 min.*Next: Mausoleum, 10:15/);
});

test('between stops it shows the next stop and its arrival', async () => {
  await launchAt('10:05');
  expect(getCard()).toHaveTextContent(/On the way · stop 2 of 3.*Mausoleum.*Arrive at 10:15/);
});

test('after the end it says so and offers no delay', async () => {
  await launchAt('13:00');
  expect(getCard()).toHaveTextContent(/Your day is complete/);
  expect(screen.queryByRole('button', { name: "I'm running late" })).toBeNull();
});

test('during the last visit it shows the return time', async () => {
  await launchAt('12:00', [{ ...plan, returnTime: '13:00' }]);
  expect(getCard()).toHaveTextContent(/Leave at 12:21.*Back by 13:00/);
});

test('after the last stop it shows the return time until that passes', async () => {
  const app = await launchAt('12:30', [{ ...plan, returnTime: '13:00' }]);
  expect(getCard()).toHaveTextContent(/Back by 13:00/);
  await app.setConditions({ fixedTime: '2027-07-10T13:00+03:00' });
  expect(getCard()).not.toHaveTextContent(/Back by/);
});

test('it follows the clock', async () => {
  const app = await launchAt('09:35');
  await app.setConditions({ fixedTime: '2027-07-10T10:20+03:00' });
  expect(getCard()).toHaveTextContent(/Now · stop 2 of 3/);
});

test("yesterday's plan is shown while it runs past midnight", async () => {
  await launchAt('00:30', [{ ...plan, date: '2027-07-09', startTime: '22:00' }]);
  expect(getCard()).toHaveTextContent(/Ancient Theatre.*Leave at 01:21/);
});

test('a first stop by boat has an arrival time and no time to leave', async () => {
  await launchAt('08:00', [createFixturePlan(['orak-island'], { date: '2027-07-10' })]);
  expect(getCard()).toHaveTextContent(/Orak Island.*Arrive at 09:00/);
});

test("Directions leads to the next stop in the plan's mode", async () => {
  const { services } = await launchAt('09:35');
  await pressControl(/^Directions/);
  expect(services.urlOpener.openUrl).toHaveBeenCalledWith(expect.stringMatching(/37\.0379.*27\.4241.*=w/));
});

test('a second plan of the day is a row that opens its own day', async () => {
  await launchAt('09:35', [
    createFixturePlan(['marina'], { title: 'Dinner', date: '2027-07-10', startTime: '19:00' }),
    plan,
  ]);
  expect(getCard()).toHaveTextContent(/Today: Old town/);
  await pressControl('Dinner, Also today · 19:00');
  expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
});
