import { swapPlanItem, undoPlanItemSwap } from '@/lib/plan/swap';

import { buildPlanContext } from './planFixtures';
import { buildActivity, buildPlan, buildPlanItem } from '../../builders';

const activities = [
  buildActivity({ id: 'mind-1', category: 'mind' }),
  buildActivity({ id: 'mind-2', category: 'mind' }),
  buildActivity({ id: 'mind-higher', category: 'mind', energyLevel: 'higher' }),
  buildActivity({ id: 'joy-1', category: 'joy' }),
];

function swapFirstItem(swappedActivityIds = []) {
  const items = [
    buildPlanItem({ id: 'old', activityId: 'mind-1' }),
    ...swappedActivityIds.map((activityId) => buildPlanItem({ activityId, state: 'swapped' })),
  ];
  return swapPlanItem(buildPlan({ items }), {
    itemId: 'old',
    newItemId: 'new',
    context: buildPlanContext({ activities }),
  }).items;
}

it('links the swapped item to the id of the new item', () => {
  expect(swapFirstItem()).toMatchObject([
    { state: 'swapped', replacedById: 'new' },
    { id: 'new', state: 'suggested' },
  ]);
});

it('prefers the same category', () => {
  expect(swapFirstItem()[1].activityId).toBe('mind-2');
});

it('takes another category instead of an activity that was swapped out', () => {
  expect(swapFirstItem(['mind-2'])[1].activityId).toBe('joy-1');
});

it('leaves the item open when only ineligible activities remain', () => {
  expect(swapFirstItem(['mind-2', 'joy-1'])[0].state).toBe('suggested');
});

it('does not undo a swap whose replacement is done', () => {
  const plan = buildPlan({
    items: [
      buildPlanItem({ id: 'old', state: 'swapped', replacedById: 'new' }),
      buildPlanItem({ id: 'new', state: 'done' }),
    ],
  });

  expect(undoPlanItemSwap(plan, 'old')).toBe(plan);
});

it('does not undo a swap whose activity has been added again', () => {
  const plan = buildPlan({
    items: [
      buildPlanItem({ id: 'old', activityId: 'mind-1', state: 'swapped', replacedById: 'new' }),
      buildPlanItem({ id: 'new', activityId: 'mind-2' }),
      buildPlanItem({ activityId: 'mind-1', isUserAdded: true }),
    ],
  });

  expect(undoPlanItemSwap(plan, 'old')).toBe(plan);
});
