import * as fc from 'fast-check';

import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import { isOpenItem } from '@/lib/plan/planItems';
import { findByDate } from '@/lib/records';

import { buildActivity, buildPlannedDay, buildSettings, TODAY } from '../../builders';
import { createSeededStorage, loadStoredCollections, loadStores } from '../../storedCollections';

/** A small pool makes collisions between actions likely. */
const ACTIVITIES = [0, 1, 2, 3, 4].map((index) => buildActivity({ id: `custom-${index}` }));
const SETTINGS = buildSettings({
  hiddenActivityIds: STARTER_ACTIVITIES.slice(1).map(({ id }) => id),
});

const ACTIONS = {
  checkIn: ({ state, index }) =>
    state.saveCheckIn({ energy: index + 1, sleep: null, clarity: null, symptomLoad: null }),
  addActivity: ({ state, date, index }) => state.addActivity(date, `custom-${index}`),
  deleteActivity: ({ state, index }) => state.deleteActivity(`custom-${index}`),
  swapItem: ({ state, date, itemId }) => state.swapItem(date, itemId),
  undoSwap: ({ state, date, itemId }) => state.undoSwap(date, itemId),
  skipItem: ({ state, date, itemId }) => state.dismissItem(date, itemId, 'skipped'),
  reopenItem: ({ state, date, itemId }) => state.reopenItem(date, itemId),
  setRestDay: ({ state, date, index }) => state.setRestDay(date, index % 2 === 0),
  startTimer: ({ state, date, itemId }) => state.startTimer(date, itemId),
  pauseTimer: ({ state }) => state.pauseTimer(),
  resumeTimer: ({ state }) => state.resumeTimer(),
  finishTimer: ({ state, index }) =>
    state.finishTimer({ outcome: ['done', 'partial', 'stopped'][index % 3], minutesDone: 1 }),
  advanceOneDay: () => jest.advanceTimersByTime(24 * 3_600_000),
  restart: ({ restartStores }) => restartStores(),
};

const stepsArbitrary = fc.array(
  fc.record({ name: fc.constantFrom(...Object.keys(ACTIONS)), index: fc.nat(4) }),
  { minLength: 30, maxLength: 60 },
);

async function runSteps(steps, assertInvariant) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
  const storage = await createSeededStorage({
    ...buildPlannedDay(),
    activities: ACTIVITIES,
    settings: SETTINGS,
  });
  let stores = await loadStores(storage);

  async function restartStores() {
    stores = await loadStores(storage);
  }

  for (const { name, index } of steps) {
    const state = stores.getState();
    const date = toCalendarDate(new Date());
    const items = findByDate(state.plans, date)?.items ?? [];
    await ACTIONS[name]({
      state,
      date,
      index,
      itemId: items[index % items.length]?.id,
      restartStores,
    });
    await assertInvariant(stores.getState(), storage);
  }
}

function assertAfterEveryStep(assertInvariant, numRuns = 150) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, assertInvariant)),
    { numRuns },
  );
}

function expectUnique(values) {
  expect(values).toEqual([...new Set(values)]);
}

it('has exactly the item of the one timer in progress', () =>
  assertAfterEveryStep(({ plans, timer }) => {
    const runningItems = plans
      .flatMap((plan) => plan.items)
      .filter((item) => item.state === 'inProgress');
    expect(runningItems.map((item) => item.id)).toEqual(timer ? [timer.planItemId] : []);
  }));

it('has one plan per date', () =>
  assertAfterEveryStep(({ plans }) => expectUnique(plans.map((plan) => plan.date))));

it('has no duplicate open item', () =>
  assertAfterEveryStep(({ plans }) => {
    for (const plan of plans) {
      expectUnique(plan.items.filter(isOpenItem).map((item) => item.activityId));
    }
  }));

it('has stored state equal to memory', () =>
  assertAfterEveryStep(async (state, storage) => {
    expect(state).toMatchObject(await loadStoredCollections(storage));
  }, 30));
