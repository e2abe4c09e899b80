import { findById } from '../records';
import type { PlanContext } from './eligibility';
import {
  createPlanItem,
  findOpenItem,
  findPlanItem,
  isOpenItem,
  removeItems,
  setItemState,
} from './planItems';
import { createActivityRanker } from './ranking';
import type { Plan, PlanItem } from './schema';

type SwapOptions = { itemId: string; newItemId: string; context: PlanContext };

/** Returns `plan` itself when the item is not open or no other activity is eligible. */
export function swapPlanItem(plan: Plan, { itemId, newItemId, context }: SwapOptions): Plan {
  const item = findPlanItem(plan, itemId);
  if (!item || !isOpenItem(item)) {
    return plan;
  }

  const category = findById(context.activities, item.activityId)?.category;
  const candidates = createActivityRanker(context)(plan.items);
  const activity = candidates.find((candidate) => candidate.category === category) ?? candidates[0];
  if (!activity) {
    return plan;
  }

  const swappedPair: PlanItem[] = [
    { ...item, state: 'swapped', replacedById: newItemId },
    createPlanItem(newItemId, activity.id),
  ];
  return { ...plan, items: plan.items.flatMap((other) => (other === item ? swappedPair : other)) };
}

export function findReplacementItem(plan: Plan, itemId: string): PlanItem | undefined {
  return findPlanItem(plan, findPlanItem(plan, itemId)?.replacedById ?? null);
}

/** Returns `plan` itself once the user has acted on the replacement or added the original again. */
export function undoPlanItemSwap(plan: Plan, itemId: string): Plan {
  const item = findPlanItem(plan, itemId);
  const replacement = findReplacementItem(plan, itemId);
  if (!item || findOpenItem(plan, item.activityId) || replacement?.state !== 'suggested') {
    return plan;
  }
  const items = removeItems(plan.items, (other) => other === replacement);
  return setItemState({ ...plan, items }, itemId, 'suggested');
}
