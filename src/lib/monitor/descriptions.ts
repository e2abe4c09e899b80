import { formatCalendarRange, formatShortDate, type ReferenceDate } from '../dates/dateFormat';
import { formatCount } from '../text';
import type { ItemKey } from './items';
import { ITEM_LABELS } from './labels';
import { getRangeOfDays, type MonitorDay, type MonitorPeriod } from './period';
import type { MonitorBaseline } from './schema';
import { calculateItemStatistics, getDayRating, type HighestRating } from './statistics';

const MAX_LISTED_DAY_COUNT = 28;

export const NOT_ENOUGH_RECORDS = 'Not enough records';

/** Rounds halves up, which `toFixed` alone does not do for values such as 1.15. */
export function formatAverage(average: number | null): string {
  return average === null ? NOT_ENOUGH_RECORDS : (Math.round(average * 10) / 10).toFixed(1);
}

/** Returns "5 of 7 days". */
export function formatDayFraction(dayCount: number, days: MonitorDay[]): string {
  return `${dayCount} of ${formatCount(days.length, 'day')}`;
}

/** Returns "5 of 7 days recorded". */
export function formatRecordedDays({ recordedDayCount, days }: MonitorPeriod): string {
  return `${formatDayFraction(recordedDayCount, days)} recorded`;
}

/** Returns "3 Mar – 9 Mar (5 of 7 days recorded)". */
export function formatPeriodHeader(period: MonitorPeriod, referenceDate: ReferenceDate): string {
  return `${formatCalendarRange(period.range, referenceDate)} (${formatRecordedDays(period)})`;
}

/** Returns "16 Feb", or "16 Feb, edited 2 Mar". */
export function formatBaselineDates(
  { date, updatedDate }: MonitorBaseline,
  referenceDate: ReferenceDate,
): string {
  const editSuffix =
    updatedDate && updatedDate !== date
      ? `, edited ${formatShortDate(updatedDate, referenceDate)}`
      : '';
  return formatShortDate(date, referenceDate) + editSuffix;
}

/** Returns "3 on 4 Mar", or "3 on 4 Mar and 2 other days". */
export function formatHighestRating(
  { rating, firstDate, dayCount }: HighestRating,
  referenceDate: ReferenceDate,
): string {
  const otherDaysSuffix = dayCount > 1 ? ` and ${formatCount(dayCount - 1, 'other day')}` : '';
  return `${rating} on ${formatShortDate(firstDate, referenceDate)}${otherDaysSuffix}`;
}

/** The spoken equivalent of a chart or strip: each day, or the statistics of a long one. */
export function describeDailyRatings(
  days: MonitorDay[],
  itemKey: ItemKey,
  referenceDate: ReferenceDate,
): string {
  if (days.length <= MAX_LISTED_DAY_COUNT) {
    const dayPhrases = days.map((day) => {
      const treatmentSuffix = day.isTreatmentDay ? ', treatment day' : '';
      return `${formatShortDate(day.date, referenceDate)}${treatmentSuffix}: ${getDayRating(day, itemKey) ?? 'not recorded'}`;
    });
    return [`${ITEM_LABELS[itemKey]} by day`, ...dayPhrases].join('. ');
  }
  const { ratedDayCount, average, highest } = calculateItemStatistics(days, itemKey);
  return [
    `${ITEM_LABELS[itemKey]} by day, ${formatCalendarRange(getRangeOfDays(days), referenceDate)}`,
    `${formatDayFraction(ratedDayCount, days)} recorded`,
    `Average: ${formatAverage(average)}`,
    ...(highest ? [`Highest: ${formatHighestRating(highest, referenceDate)}`] : []),
  ].join('. ');
}
