import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the message for a `date` after `today`. */
export function findFutureDateError(date: CalendarDate, today: CalendarDate): string | undefined {
  return date > today ? 'Choose today or an earlier day.' : undefined;
}
