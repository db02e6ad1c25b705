import { findNewWarnings, findPlanChecks } from '../../../src/lib/checks/planChecks';
import { createGuideIndex } from '../../../src/lib/guide/guideIndex';
import { moveStop, setManualLeg } from '../../../src/lib/plan/editPlan';
import { fixtureGuide, fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

const SATURDAY = '2027-07-10';
const MONDAY = '2027-07-12';

const findKinds = (plan, guideIndex = fixtureGuideIndex) => findPlanChecks(plan, guideIndex).map(({ kind }) => kind);
const withPlace = (id, changes) =>
  createGuideIndex({
    ...fixtureGuide,
    places: fixtureGuide.places.map((place) => (place.id === id ? { ...place, ...changes } : place)),
  });

describe('opening hours', () => {
  test('a place closed on Mondays gets a warning with its source, and places with unknown hours get none', () => {
    const plan = createFixturePlan(undefined, { date: MONDAY });
    expect(findPlanChecks(plan, fixtureGuideIndex)).toEqual([
      { kind: 'closedThatDay', stopId: plan.stops[0].id, weekday: 'monday', sourceId: 'survey' },
    ]);
  });

  test('an undated plan is not checked', () => {
    expect(findKinds(createFixturePlan(undefined, { startTime: '23:00' }))).toEqual([]);
  });

  test('a place that is no longer listed is not checked', () => {
    const guideIndex = createGuideIndex({ ...fixtureGuide, places: [] });
    expect(findKinds(createFixturePlan(undefined, { date: MONDAY }), guideIndex)).toEqual([]);
  });
});

describe('darkness', () => {
  const createVisit = (placeId, startTime) => createFixturePlan([placeId], { date: SATURDAY, startTime });

  test.each(['bitez-beach', 'orak-island', 'theatre'])('%s after dark gets a note', (placeId) => {
    expect(findKinds(createVisit(placeId, '21:30'))).toEqual(['afterDark']);
  });

  test('a beach before dawn gets a note', () => {
    expect(findKinds(createVisit('bitez-beach', '01:00'))).toEqual(['afterDark']);
  });

  test('a beach visit that ends in the twilight gets none', () => {
    expect(findKinds(createVisit('bitez-beach', '19:45'))).toEqual([]);
  });

  test('a marina gets none', () => {
    expect(findKinds(createVisit('marina', '21:30'))).toEqual([]);
  });

  test('an indoor site gets none', () => {
    expect(findKinds(createVisit('theatre', '21:30'), withPlace('theatre', { isIndoor: true }))).toEqual([]);
  });

  test('a site that opens at night gets none', () => {
    const openingHours = { sourceId: 'survey', periods: [{ opens: '09:00', closes: '23:00' }] };
    expect(findKinds(createVisit('theatre', '21:30'), withPlace('theatre', { openingHours }))).toEqual([]);
  });
});

describe('long walks', () => {
  const createLeg = (placeIds, minutes, overrides = {}) => {
    const plan = createFixturePlan(placeIds, overrides);
    return setManualLeg(plan, plan.stops[1].id, minutes);
  };

  test('61 minutes get a warning, also without a date', () => {
    const plan = createLeg(['castle', 'theatre'], 61);
    expect(findPlanChecks(plan, fixtureGuideIndex)).toEqual([
      { kind: 'longWalk', stopId: plan.stops[1].id, travelMinutes: 61 },
    ]);
  });

  test.each([
    ['a walk of 60 minutes', createLeg(['castle', 'theatre'], 60)],
    ['a drive', createLeg(['castle', 'theatre'], 90, { mode: 'drive' })],
    ['a boat leg', createLeg(['marina', 'orak-island'], 90)],
  ])('%s gets none', (_description, plan) => {
    expect(findKinds(plan)).toEqual([]);
  });
});

describe('events', () => {
  const title = { en: 'Event' };
  const holiday = { id: 'holiday', kind: 'holiday', title, startDate: '2027-07-14', endDate: '2027-07-15' };
  const festival = { id: 'festival', kind: 'festival', title, areaId: 'bitez', startDate: SATURDAY, endDate: MONDAY };
  const market = { ...festival, id: 'market', kind: 'market', weekday: 'saturday', endDate: '2027-07-31' };
  const guideIndex = createGuideIndex({ ...fixtureGuide, events: [holiday, festival, market] });
  const createDrive = (date, placeIds = ['marina', 'bitez-beach', 'bitez-beach']) =>
    createFixturePlan(placeIds, { date, mode: 'drive' });

  test('a public holiday is reported once', () => {
    const plan = createDrive('2027-07-15');
    expect(findPlanChecks(plan, guideIndex)).toEqual([
      { kind: 'publicHoliday', stopId: plan.stops[0].id, event: holiday },
    ]);
  });

  test('a market is reported on the first stop in its area', () => {
    const plan = createDrive(SATURDAY);
    expect(findPlanChecks(plan, guideIndex)).toEqual([
      { kind: 'market', stopId: plan.stops[1].id, event: market, areaId: 'bitez' },
    ]);
  });

  test.each([
    ['on another weekday', createDrive(MONDAY)],
    ['after its end date', createDrive('2027-08-07')],
    ['in an area that is not visited', createDrive(SATURDAY, ['marina'])],
  ])('a market %s is not reported', (_description, plan) => {
    expect(findKinds(plan, guideIndex)).toEqual([]);
  });
});

describe('new warnings', () => {
  const findAfterSwap = (plan) => findNewWarnings(plan, moveStop(plan, 0, 1, fixtureGuideIndex), fixtureGuideIndex);

  test('a warning that the change causes is new', () => {
    const plan = createFixturePlan(['castle', 'mausoleum'], { date: SATURDAY, startTime: '17:30' });
    expect(findAfterSwap(plan)).toMatchObject([{ kind: 'closesDuringVisit', stopId: plan.stops[0].id }]);
  });

  test('a warning that both plans have is not new', () => {
    expect(findAfterSwap(createFixturePlan(['castle', 'mausoleum'], { date: MONDAY }))).toEqual([]);
  });

  test('a return that becomes late is new', () => {
    const plan = createFixturePlan(['bitez-beach', 'castle'], { mode: 'drive', returnTime: '11:15' });
    expect(findAfterSwap(plan)).toEqual([{ kind: 'lateReturn', lateMinutes: 11 }]);
  });
});
