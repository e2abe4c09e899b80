import type { HistoryItem } from './historyItems';
import { findActivity } from '../activity/catalog';
import { ACTIVITY_CATEGORY_LABELS, getActivityTitle } from '../activity/labels';
import type { Activity } from '../activity/schema';
import { formatClockTime } from '../dates/dateFormat';
import { listRatedItemKeys } from '../monitor/items';
import type { RatingFormValues } from '../monitor/schema';
import { ENERGY_SUMMARIES } from '../plan/labels';
import { listUnswappedItems } from '../plan/planItems';
import type { Plan } from '../plan/schema';
import { FEELING_LABELS } from '../reflection/labels';
import { formatCount, formatList } from '../text';
import { formatSessionMinutes, SESSION_OUTCOME_LABELS } from '../timer/labels';

const MAX_EXCERPT_LENGTH = 60;

function createExcerpt(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(/ \S*$/, '')}…` : excerpt;
}

function describePlan(plan: Plan, customActivities: Activity[]): string {
  if (plan.isRestDay) {
    return 'Rest day';
  }
  const categoryLabels = listUnswappedItems(plan.items)
    .flatMap((item) => findActivity(customActivities, item.activityId) ?? [])
    .map((activity) => ACTIVITY_CATEGORY_LABELS[activity.category]);
  return formatList([...new Set(categoryLabels)]);
}

function describeRatings({ ratings, notes }: RatingFormValues): string {
  const ratingCount = listRatedItemKeys(ratings).length;
  const ratingsText = formatCount(ratingCount, 'rating');
  if (notes.trim() === '') {
    return ratingsText;
  }
  return ratingCount > 0 ? `${ratingsText} and a note` : 'A note';
}

export function describeHistoryItem(
  { type, record }: HistoryItem,
  customActivities: Activity[],
): { title: string; subtitle: string } {
  switch (type) {
    case 'checkIn':
      return {
        title: 'Check-in',
        subtitle: `${ENERGY_SUMMARIES[record.energy]} · ${formatClockTime(record.createdAt)}`,
      };
    case 'plan':
      return { title: 'Plan', subtitle: describePlan(record, customActivities) };
    case 'session':
      return {
        title: getActivityTitle(findActivity(customActivities, record.activityId)),
        subtitle: [
          SESSION_OUTCOME_LABELS[record.outcome],
          formatSessionMinutes(record),
          formatClockTime(record.startedAt),
        ].join(' · '),
      };
    case 'reflection':
      return {
        title: `Reflection · ${FEELING_LABELS[record.feeling]}`,
        subtitle: createExcerpt(record.text) || formatClockTime(record.createdAt),
      };
    case 'baseline':
      return { title: 'Baseline', subtitle: describeRatings(record) };
    case 'monitorEntry':
      return { title: 'Monitor entry', subtitle: describeRatings(record) };
  }
}
