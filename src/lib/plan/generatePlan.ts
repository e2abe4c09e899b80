import { ITEM_COUNT_BY_ENERGY, type PlanContext } from './eligibility';
import { createPlanItem, listUnswappedItems, removeItems } from './planItems';
import { createActivityRanker } from './ranking';
import type { Plan } from './schema';

type Options = {
  checkInId: string;
  /** The plan from an earlier check-in on the same date. Only its suggestions are regenerated. */
  existingPlan: Plan | undefined;
  createId: () => string;
};

/** The chosen activities depend only on `context` and `existingPlan`. Limits are never relaxed. */
export function generatePlan(
  context: PlanContext,
  { checkInId, existingPlan, createId }: Options,
): Plan {
  const rankActivities = createActivityRanker(context);
  const items = removeItems(
    existingPlan?.items ?? [],
    (item) => item.state === 'suggested' && !item.isUserAdded,
  );

  while (listUnswappedItems(items).length < ITEM_COUNT_BY_ENERGY[context.checkIn.energy]) {
    const [activity] = rankActivities(items);
    if (!activity) {
      break;
    }
    items.push(createPlanItem(createId(), activity.id));
  }

  return {
    id: existingPlan?.id ?? createId(),
    date: context.date,
    checkInId,
    isRestDay: false,
    items,
  };
}
