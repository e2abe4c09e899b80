import type { PlanItemState } from '@/lib/plan/schema';
import type { Collections } from '@/lib/storage/collections';

import { SCENARIO_DATE } from './scenario';
import { createSampleCollections } from '../../dev/fixtures/sampleCollections';

const TIMESTAMP = `${SCENARIO_DATE}T09:37:18.000Z`;
const PLAN_ACTIVITY_IDS = ['movement-ankle-circles', 'joy-favourite-song', 'recovery-feet-up'];

export const NO_RECORDS = createSampleCollections(SCENARIO_DATE, 0);
export const SIX_WEEKS = createSampleCollections(SCENARIO_DATE, 42);

export function createLongText(length: number): string {
  return 'Sat by the window and watched the starlings on the roof opposite. '
    .repeat(40)
    .slice(0, length);
}

/** Six weeks of records and a plan for today with one item per entry of `states`. */
export function createPlannedDay(
  states: PlanItemState[],
  { isRestDay = false, activityIds = PLAN_ACTIVITY_IDS } = {},
): Collections {
  const items = states.map((state, index) => ({
    id: `item-${index}`,
    activityId: activityIds[index] ?? 'deleted',
    state,
    replacedById: null,
  }));
  const checkIn = {
    id: 'today',
    date: SCENARIO_DATE,
    energy: 2,
    sleep: 3,
    clarity: null,
    symptomLoad: 'mild',
    createdAt: TIMESTAMP,
  } as const;
  const timedItem = items.find((item) => item.state === 'inProgress');
  const timer = timedItem && {
    date: SCENARIO_DATE,
    planItemId: timedItem.id,
    activityId: timedItem.activityId,
    estimatedMinutes: 5,
    startedAt: TIMESTAMP,
    accumulatedMs: 0,
    runningSince: TIMESTAMP,
  };
  return {
    ...SIX_WEEKS,
    checkIns: [...SIX_WEEKS.checkIns, checkIn],
    plans: [
      ...SIX_WEEKS.plans,
      { id: 'today', date: SCENARIO_DATE, checkInId: 'today', isRestDay, items },
    ],
    timer: timer ?? null,
  };
}

/** Every text at its longest allowed length. Each of these records has the id "long". */
export const LONGEST_TEXT: Collections = {
  ...createPlannedDay(['inProgress', 'done'], { activityIds: ['long'] }),
  activities: SIX_WEEKS.activities.map((activity) => ({
    ...activity,
    id: 'long',
    title: createLongText(60),
    minutes: 120,
    steps: Array(10).fill(createLongText(200)),
  })),
  reflections: [
    {
      id: 'long',
      date: SCENARIO_DATE,
      planId: null,
      feeling: 'tiring',
      text: createLongText(2000),
      createdAt: TIMESTAMP,
    },
  ],
  monitorEntries: SIX_WEEKS.monitorEntries
    .slice(-1)
    .map((entry) => ({ ...entry, id: 'long', notes: createLongText(1000) })),
  questions: [{ id: 'long', text: createLongText(300) }],
  careContact: { name: createLongText(60), phoneNumber: '+44 (0)20 7946 0123 ext. 45678' },
};
