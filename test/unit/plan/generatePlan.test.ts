import { listActivities } from '@/lib/activity/catalog';
import { ACTIVITY_CATEGORIES } from '@/lib/activity/schema';
import { addCalendarDays } from '@/lib/dates/calendarDate';

import {
  buildPlanContext,
  createPlan,
  generateActivities,
  listPlanActivities,
} from './planFixtures';
import { buildActivity, buildPlan, buildPlanItem, TODAY } from '../../builders';

/** Returns the activities of each of `dayCount` consecutive plans at energy 2. */
function generateConsecutiveDays(dayCount, overrides = {}) {
  const plans = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    plans.push(
      createPlan(
        buildPlanContext({
          date: addCalendarDays(TODAY, dayIndex),
          earlierPlans: plans,
          ...overrides,
        }),
      ),
    );
  }
  return plans.map((plan) => listPlanActivities(plan, overrides.activities));
}

describe('21 consecutive days at energy 2', () => {
  it('repeats nothing from the day before', () => {
    const days = generateConsecutiveDays(21);

    const repeatedActivities = days
      .slice(1)
      .flatMap((activities, index) =>
        activities.filter((activity) => days[index].includes(activity)),
      );
    expect(repeatedActivities).toEqual([]);
  });

  it('uses at least 24 different activities', () => {
    expect(new Set(generateConsecutiveDays(21).flat()).size).toBeGreaterThanOrEqual(24);
  });

  it('includes a preferred category every day', () => {
    const days = generateConsecutiveDays(21, { settings: { preferredCategories: ['joy'] } });

    expect(days.map(([first]) => first.category)).toEqual(Array(21).fill('joy'));
  });

  it('includes a custom activity', () => {
    const customActivity = buildActivity();

    expect(
      generateConsecutiveDays(21, { activities: listActivities([customActivity]) }).flat(),
    ).toContain(customActivity);
  });
});

it('omits each category once in four days', () => {
  const omittedCategories = generateConsecutiveDays(4).map((activities) =>
    ACTIVITY_CATEGORIES.find((name) => !activities.some(({ category }) => category === name)),
  );

  expect(omittedCategories.sort()).toEqual(['joy', 'mind', 'movement', 'recovery']);
});

it('omits a category whose only activity was suggested yesterday', () => {
  const activities = ACTIVITY_CATEGORIES.map((category) =>
    buildActivity({ id: category, category }),
  );
  const earlierPlans = [
    buildPlan({ date: '2027-03-08', items: [buildPlanItem({ activityId: 'recovery' })] }),
  ];

  const plannedActivities = generateActivities(buildPlanContext({ activities, earlierPlans }));

  expect(plannedActivities.map(({ id }) => id).sort()).toEqual(['joy', 'mind', 'movement']);
});

it('gives the fifth item to a preferred category', () => {
  const context = buildPlanContext({
    checkIn: { energy: 5 },
    settings: { preferredCategories: ['recovery'] },
  });

  expect(generateActivities(context)[4].category).toBe('recovery');
});

describe('with an existing plan', () => {
  function regenerateItems(items) {
    return createPlan(buildPlanContext(), buildPlan({ items })).items;
  }

  it.each([
    ...['inProgress', 'done', 'partial', 'skipped', 'rested', 'swapped'].map((state) => ({
      state,
    })),
    { isUserAdded: true },
  ])('keeps an item with %j', (overrides) => {
    const item = buildPlanItem(overrides);

    expect(regenerateItems([item])).toContainEqual(item);
  });

  it('replaces a suggestion that is no longer eligible', () => {
    const items = regenerateItems([buildPlanItem({ activityId: 'movement-short-walk' })]);

    expect(items.map((item) => item.activityId)).not.toContain('movement-short-walk');
  });

  it('does not count a swapped item', () => {
    expect(regenerateItems([buildPlanItem({ state: 'swapped' })])).toHaveLength(4);
  });

  it('clears the reference to a regenerated replacement', () => {
    const items = regenerateItems([
      buildPlanItem({ state: 'swapped', replacedById: 'new' }),
      buildPlanItem({ id: 'new', activityId: 'joy-story' }),
    ]);

    expect(items[0].replacedById).toBeNull();
  });
});
