import { listEligibleActivities, type PlanContext } from './eligibility';
import { listUnswappedItems, includesActivity } from './planItems';
import type { Plan, PlanItem } from './schema';
import { ACTIVITY_CATEGORIES, type Activity, type ActivityCategory } from '../activity/schema';
import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { compareStrings } from '../text';

/** Sorts before every calendar date. */
const NEVER_SUGGESTED = '';

function getLastSuggestedDates(plans: Plan[]): Map<string, CalendarDate> {
  const datesByActivityId = new Map<string, CalendarDate>();
  for (const plan of plans) {
    for (const { activityId } of plan.items) {
      if (plan.date > (datesByActivityId.get(activityId) ?? NEVER_SUGGESTED)) {
        datesByActivityId.set(activityId, plan.date);
      }
    }
  }
  return datesByActivityId;
}

function rotateLeft<Value>(values: Value[], stepCount: number): Value[] {
  const offset = stepCount % Math.max(values.length, 1);
  return [...values.slice(offset), ...values.slice(0, offset)];
}

/** Preferred categories come first. Each group rotates per plan, so the omitted category varies. */
function getCategoryOrder({ settings, earlierPlans }: PlanContext): ActivityCategory[] {
  const preferredCategories = ACTIVITY_CATEGORIES.filter((name) =>
    settings.preferredCategories.includes(name),
  );
  const otherCategories = ACTIVITY_CATEGORIES.filter((name) => !preferredCategories.includes(name));
  return [preferredCategories, otherCategories].flatMap((group) =>
    rotateLeft(group, earlierPlans.length),
  );
}

function getCoveredCategories(items: PlanItem[], activities: Activity[]): Set<ActivityCategory> {
  const activityIds = listUnswappedItems(items).map((item) => item.activityId);
  return new Set(
    activities.filter(({ id }) => activityIds.includes(id)).map(({ category }) => category),
  );
}

/** FNV-1a. Breaks ties deterministically without following the catalog's order of energy levels. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Returns a function that lists the eligible activities absent from `items`, best first. */
export function createActivityRanker(context: PlanContext): (items: PlanItem[]) => Activity[] {
  const lastSuggestedDates = getLastSuggestedDates(context.earlierPlans);
  const categoryOrder = getCategoryOrder(context);
  const yesterday = addCalendarDays(context.date, -1);
  const candidates = listEligibleActivities(context).map((activity) => ({
    activity,
    isPreferred: context.settings.preferredCategories.includes(activity.category),
    categoryIndex: categoryOrder.indexOf(activity.category),
    lastDate: lastSuggestedDates.get(activity.id) ?? NEVER_SUGGESTED,
    hash: hashText(context.date + activity.id),
  }));

  return (items) => {
    const coveredCategories = getCoveredCategories(items, context.activities);
    return candidates
      .filter(({ activity }) => !includesActivity(items, activity.id))
      .map((candidate) => ({
        ...candidate,
        isCovered: coveredCategories.has(candidate.activity.category),
      }))
      .sort(
        (first, second) =>
          Number(first.isCovered) - Number(second.isCovered) ||
          Number(second.isPreferred) - Number(first.isPreferred) ||
          Number(first.lastDate === yesterday) - Number(second.lastDate === yesterday) ||
          (first.isCovered ? 0 : first.categoryIndex - second.categoryIndex) ||
          compareStrings(first.lastDate, second.lastDate) ||
          first.hash - second.hash,
      )
      .map(({ activity }) => activity);
  };
}
