import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, toCalendarDate, type CalendarDate } from './calendarDate';

/** Both ends are inclusive. */
export type CalendarRange = { start: CalendarDate; end: CalendarDate };

/** Returns the `dayCount` days that end on `end`. */
export function getTrailingRange(end: CalendarDate, dayCount: number): CalendarRange {
  return { start: addCalendarDays(end, 1 - dayCount), end };
}

/** Returns the seven days that contain `date`, counting whole weeks back from `today`. */
export function getTrailingWeekOf(date: CalendarDate, today: CalendarDate): CalendarRange {
  const weeksAgo = Math.trunc(differenceInCalendarDays(parseISO(today), parseISO(date)) / 7);
  return getTrailingRange(addCalendarDays(today, -7 * weeksAgo), 7);
}

export function listDatesInRange({ start, end }: CalendarRange): CalendarDate[] {
  return eachDayOfInterval({ start: parseISO(start), end: parseISO(end) }).map(toCalendarDate);
}

export function isDateInRange(date: CalendarDate, { start, end }: CalendarRange): boolean {
  return date >= start && date <= end;
}

/** Merges consecutive `dates`, which must be ascending, into ranges. */
export function mergeConsecutiveDates(dates: CalendarDate[]): CalendarRange[] {
  const ranges: CalendarRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addCalendarDays(lastRange.end, 1) === date) {
      lastRange.end = date;
    } else {
      ranges.push({ start: date, end: date });
    }
  }
  return ranges;
}
