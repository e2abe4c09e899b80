import { findByDate, findById, upsertBy } from '../records';
import type { Plan, PlanItem, PlanItemState } from './schema';
import type { CalendarDate } from '../dates/calendarDate';

export type DismissedState = 'skipped' | 'rested';

export function createPlanItem(id: string, activityId: string): PlanItem {
  return { id, activityId, state: 'suggested', replacedById: null };
}

export function isOpenItem(item: PlanItem): boolean {
  return item.state === 'suggested' || item.state === 'inProgress';
}

export function isStartedItem(item: PlanItem): boolean {
  return item.state === 'inProgress' || item.state === 'done' || item.state === 'partial';
}

export function findPlanItem(plan: Plan, itemId: string | null): PlanItem | undefined {
  return findById(plan.items, itemId);
}

/** Swapped items stay visible but do not count towards the size of a plan. */
export function listUnswappedItems(items: PlanItem[]): PlanItem[] {
  return items.filter((item) => item.state !== 'swapped');
}

export function includesActivity(items: PlanItem[], activityId: string): boolean {
  return items.some((item) => item.activityId === activityId);
}

export function setItemState(plan: Plan, itemId: string, state: PlanItemState): Plan {
  return {
    ...plan,
    items: plan.items.map((item) => (item.id === itemId ? { ...item, state } : item)),
  };
}

export function findOpenItem(plan: Plan, activityId: string): PlanItem | undefined {
  return plan.items.find((item) => item.activityId === activityId && isOpenItem(item));
}

/** Returns `plan` itself when the item is not open. */
export function dismissPlanItem(plan: Plan, itemId: string, state: DismissedState): Plan {
  const item = findPlanItem(plan, itemId);
  return item && isOpenItem(item) ? setItemState(plan, itemId, state) : plan;
}

/** True for a skipped or rested item, unless its activity has been added again and is open. */
export function canReopenItem(plan: Plan, item: PlanItem): boolean {
  return (
    (item.state === 'skipped' || item.state === 'rested') && !findOpenItem(plan, item.activityId)
  );
}

export function reopenPlanItem(plan: Plan, itemId: string): Plan {
  const item = findPlanItem(plan, itemId);
  return item && canReopenItem(plan, item) ? setItemState(plan, itemId, 'suggested') : plan;
}

/** Removes the matching items and clears each `replacedById` that references one of them. */
export function removeItems(
  items: PlanItem[],
  shouldRemove: (item: PlanItem) => boolean,
): PlanItem[] {
  const removedIds = new Set<string | null>(items.filter(shouldRemove).map((item) => item.id));
  return items
    .filter((item) => !removedIds.has(item.id))
    .map((item) => (removedIds.has(item.replacedById) ? { ...item, replacedById: null } : item));
}

/** Adds `activityId` unless it is already open, and ends a rest day so that the item is visible. */
export function addActivityToPlan(plan: Plan, activityId: string, newItemId: string): Plan {
  const openItem = findOpenItem(plan, activityId);
  const addedItem = { ...(openItem ?? createPlanItem(newItemId, activityId)), isUserAdded: true };
  return { ...plan, isRestDay: false, items: upsertBy(plan.items, addedItem, 'id') };
}

export function removeUnstartedItems(plan: Plan, activityId: string): Plan {
  const items = removeItems(
    plan.items,
    (item) => item.activityId === activityId && !isStartedItem(item),
  );
  return { ...plan, items };
}

/** Applies `transform` to the plan of `date`. Returns `plans` itself when nothing changes. */
export function updatePlanOnDate(
  plans: Plan[],
  date: CalendarDate,
  transform: (plan: Plan) => Plan,
): Plan[] {
  const plan = findByDate(plans, date);
  const updatedPlan = plan && transform(plan);
  return updatedPlan && updatedPlan !== plan ? upsertBy(plans, updatedPlan, 'date') : plans;
}
