import { createDraftsStore } from '../../../src/store/draftsStore';
import { createPlansStore } from '../../../src/store/plansStore';
import { createFixturePlan } from '../../support/fixturePlan';
import { createMemoryStorage } from '../../support/memoryStorage';

function createPlanStores() {
  const storage = createMemoryStorage();
  const plans = createPlansStore(storage, {
    getTime: () => new Date('2027-07-02T00:00:00Z'),
    subscribe: () => () => {},
  });
  return { plans, drafts: createDraftsStore(storage, plans) };
}

test('an edit made while Save is writing stays as a draft', async () => {
  const { drafts } = createPlanStores();
  const plan = createFixturePlan();
  drafts.getState().putDraft(plan);
  const save = drafts.getState().saveDraft(plan.id);
  drafts.getState().editDraft(plan.id, (draft) => ({ ...draft, title: 'Later edit' }));
  await save;
  expect(drafts.getState().draftsById[plan.id].title).toBe('Later edit');
});

test('a plan saved while the plans are loading is kept', async () => {
  const { plans } = createPlanStores();
  const plan = createFixturePlan();
  await Promise.all([plans.getState().load(), plans.getState().savePlan(plan)]);
  expect(Object.keys(plans.getState().plansById)).toEqual([plan.id]);
});
