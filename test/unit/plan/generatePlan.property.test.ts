import * as fc from 'fast-check';

import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';
import { ACTIVITY_CATEGORIES } from '@/lib/activity/schema';

import { buildPlanContext, generateActivities } from './planFixtures';
import { buildPlan, buildPlanItem } from '../../builders';

const STARTER_IDS = STARTER_ACTIVITIES.map((activity) => activity.id);
const EXPECTED_COUNTS = { 1: 3, 2: 3, 3: 4, 4: 5, 5: 5 };
const MIN_ENERGY_BY_LEVEL = { low: 1, medium: 3, higher: 4 };

const contextArbitrary = fc
  .record({
    checkIn: fc.record({
      energy: fc.integer({ min: 1, max: 5 }),
      symptomLoad: fc.constantFrom(null, 'none', 'mild', 'moderate', 'strong'),
    }),
    settings: fc.record({
      preferredCategories: fc.subarray([...ACTIVITY_CATEGORIES]),
      maxMinutes: fc.integer({ min: 5, max: 60 }),
      hiddenActivityIds: fc.subarray(STARTER_IDS),
    }),
    earlierPlans: fc.subarray(STARTER_IDS, { maxLength: 5 }).map((ids) => [
      buildPlan({
        date: '2027-03-08',
        items: ids.map((activityId) => buildPlanItem({ activityId })),
      }),
    ]),
  })
  .map(buildPlanContext);

function listExpectedPool({ checkIn, settings }) {
  const energy = checkIn.symptomLoad === 'strong' ? 1 : checkIn.energy;
  return STARTER_ACTIVITIES.filter(
    ({ id, energyLevel, minutes }) =>
      MIN_ENERGY_BY_LEVEL[energyLevel] <= energy &&
      minutes <= settings.maxMinutes &&
      !settings.hiddenActivityIds.includes(id),
  );
}

function countCategories(activities) {
  return new Set(activities.map((activity) => activity.category)).size;
}

function assertForAllPlans(assertPlan) {
  fc.assert(
    fc.property(contextArbitrary, (context) => assertPlan(generateActivities(context), context)),
    { numRuns: 300 },
  );
}

it('picks only eligible activities', () => {
  assertForAllPlans((activities, context) => {
    expect(listExpectedPool(context)).toEqual(expect.arrayContaining(activities));
  });
});

it('picks the count for the energy, or the whole of a smaller pool', () => {
  assertForAllPlans((activities, context) => {
    expect(activities).toHaveLength(
      Math.min(EXPECTED_COUNTS[context.checkIn.energy], listExpectedPool(context).length),
    );
  });
});

it('covers as many categories as the pool and the count allow', () => {
  assertForAllPlans((activities, context) => {
    expect(countCategories(activities)).toBe(
      Math.min(activities.length, countCategories(listExpectedPool(context))),
    );
  });
});

it('picks no activity twice', () => {
  assertForAllPlans((activities) => {
    expect(new Set(activities).size).toBe(activities.length);
  });
});

it('is deterministic', () => {
  assertForAllPlans((activities, context) => {
    expect(generateActivities(context)).toEqual(activities);
  });
});
