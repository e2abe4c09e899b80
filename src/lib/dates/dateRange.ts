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

export function countDaysInRange({ start, end }: CalendarRange): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}

export function listDatesInRange({ start, end }: CalendarRange): CalendarDate[] {
  return eachDayOfInterval({ start: parseISO(start), end: parseISO(end) }).map(toCalendarDate);
}

export function isDateInRange(date: CalendarDate, { start, end }: CalendarRange): boolean {
  return date >= start && date <= end;
}
