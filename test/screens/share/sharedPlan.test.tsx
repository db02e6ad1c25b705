import { screen } from '@testing-library/react-native';

import { moveStop, updateStop } from '../../../src/lib/plan/editPlan';
import { createPlanLink } from '../../../src/lib/share/planLink';
import { fixtureGuide, fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl } from '../../support/interactions';
import { doubleTap } from '../../support/planInteractions';
import { launchWithUrl } from '../../support/planSharing';

const plan = createFixturePlan(undefined, { date: '2027-07-10' });
const { url } = createPlanLink(plan);

test('the date does not shift with the device zone', async () => {
  await launchWithUrl(url);
  expect(screen.getByText('Sat 10 Jul 2027')).toBeOnTheScreen();
});

test('markup in the title and a note is shown as text', async () => {
  const note = '</script>\n%{count} $&';
  await launchWithUrl(createPlanLink({ ...updateStop(plan, plan.stops[0].id, { note }), title: 'Meer & Burg <3' }).url);
  expect(screen.getByText('Meer & Burg <3')).toBeOnTheScreen();
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('a reordered plan is previewed in its new order', async () => {
  await launchWithUrl(createPlanLink(moveStop(plan, 2, 0, fixtureGuideIndex)).url);
  const names = screen.getAllByText(/^(Ancient Theatre|Bodrum Castle|Mausoleum)$/).map((name) => name.props.children);
  expect(names).toEqual(['Ancient Theatre', 'Bodrum Castle', 'Mausoleum']);
});

test('Save copy opens Plans and confirms', async () => {
  await launchWithUrl(url);
  await pressControl('Save copy');
  expect(screen.getByRole('tab', { name: 'Plans' })).toBeSelected();
  expect(screen.getByText('Copy saved to your plans')).toBeOnTheScreen();
});

test("a copy of one's own plan does not overwrite it", async () => {
  const app = await launchWithUrl(url, { plans: [plan] });
  await pressControl('Save copy');
  expect(app.getStoredPlans()).toEqual([plan, expect.objectContaining({ title: plan.title })]);
});

test('a double tap stores one plan', async () => {
  const app = await launchWithUrl(url);
  await doubleTap('Save copy');
  expect(app.getStoredPlans()).toHaveLength(1);
});

test('a failed write is reported and keeps the preview', async () => {
  await launchWithUrl(url, { conditions: { isStorageFull: true } });
  await pressControl('Save copy');
  expect(screen.getByText(/Couldn't save the copy/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Old town' })).toBeOnTheScreen();
});

test('a retry after a failed write stores the plan', async () => {
  const app = await launchWithUrl(url, { conditions: { isStorageFull: true } });
  await pressControl('Save copy');
  await app.setConditions({ isStorageFull: false });
  await pressControl('Save copy');
  expect(app.getStoredPlans()).toHaveLength(1);
});

test("a place that the recipient's guide lacks imports from its snapshot", async () => {
  const guide = { ...fixtureGuide, itineraries: [], places: fixtureGuide.places.filter(({ id }) => id !== 'theatre') };
  const app = await launchWithUrl(url, { guide });
  expect(screen.getByText('Ancient Theatre')).toBeOnTheScreen();
  expect(screen.getByText(/Some places aren't in your guide/)).toBeOnTheScreen();
  await pressControl('Save copy');
  expect(app.getStoredPlans()[0].stops[2].placeSnapshot).toEqual(plan.stops[2].placeSnapshot);
});

test("a copy stores the recipient's name and position for a listed place", async () => {
  const sentStop = { ...plan.stops[0], placeSnapshot: { name: { en: 'Former name' }, lat: 37.1, lon: 27.3 } };
  const app = await launchWithUrl(createPlanLink({ ...plan, stops: [sentStop] }).url);
  await pressControl('Save copy');
  expect(app.getStoredPlans()[0].stops[0].placeSnapshot).toEqual(plan.stops[0].placeSnapshot);
});
