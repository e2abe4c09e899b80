import { getActivityBadge } from '@/components/activity/activityIcons';
import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';
import { ACTIVITY_CATEGORIES, activitySchema } from '@/lib/activity/schema';

import releasedIds from '../../fixtures/starter-ids-v1.json';

it.each(['id', 'title'])('has 52 starters with a unique %s', (fieldName) => {
  expect(new Set(STARTER_ACTIVITIES.map((activity) => activity[fieldName])).size).toBe(52);
});

it('keeps every released id, because stored records reference them', () => {
  expect(STARTER_ACTIVITIES.map(({ id }) => id)).toEqual(expect.arrayContaining(releasedIds));
});

it.each([
  [
    'satisfies the activity schema',
    (activity) => activitySchema.isValidSync(activity, { strict: true }),
  ],
  ['has three to five steps', ({ steps }) => steps.length >= 3 && steps.length <= 5],
  [
    'has an icon that exists',
    (activity) => getActivityBadge(activity).icon === `${activity.icon}-outline`,
  ],
  [
    'avoids pressure, battle imagery and health claims',
    ({ title, steps }) =>
      !/\b(streak|goal|challenge|should|missed|fight|warrior|heal|cure|detox|boost|relieve|prevent)/i.test(
        [title, ...steps].join(' '),
      ),
  ],
])('every starter %s', (_rule, isCompliant) => {
  expect(STARTER_ACTIVITIES.filter((activity) => !isCompliant(activity))).toEqual([]);
});

describe.each(ACTIVITY_CATEGORIES)('the %s category', (category) => {
  function countStarters(energyLevel, maxMinutes = Infinity) {
    return STARTER_ACTIVITIES.filter(
      (activity) =>
        activity.category === category &&
        activity.energyLevel === energyLevel &&
        activity.minutes <= maxMinutes,
    ).length;
  }

  it.each([
    [7, 'low'],
    [4, 'medium'],
    [2, 'higher'],
  ])('has %d %s activities', (expectedCount, energyLevel) => {
    expect(countStarters(energyLevel)).toBe(expectedCount);
  });

  it('has at least three low activities of five minutes or less', () => {
    expect(countStarters('low', 5)).toBeGreaterThanOrEqual(3);
  });

  it('has a higher activity within the default limit', () => {
    expect(countStarters('higher', 20)).toBeGreaterThanOrEqual(1);
  });
});
