import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './calendarDate';
import type { CalendarRange } from './dateRange';

/** Dates in the year of this date are formatted without their year. Null always shows the year. */
export type ReferenceDate = CalendarDate | null;

export function isInReferenceYear(date: CalendarDate, today: ReferenceDate): boolean {
  return date.slice(0, 4) === today?.slice(0, 4);
}

function formatWithOptionalYear(date: CalendarDate, today: ReferenceDate, pattern: string): string {
  return format(parseISO(date), isInReferenceYear(date, today) ? pattern : `${pattern} yyyy`);
}

/** Returns "Tuesday 9 March", with the year when it differs from that of `today`. */
export function formatLongDate(date: CalendarDate, today: ReferenceDate): string {
  return formatWithOptionalYear(date, today, 'EEEE d MMMM');
}

/** Returns "9 Mar", with the year when it differs from that of `today`. */
export function formatShortDate(date: CalendarDate, today: ReferenceDate): string {
  return formatWithOptionalYear(date, today, 'd MMM');
}

/** Returns "3 Mar – 9 Mar", with years unless the range is wholly in the year of `today`. */
export function formatCalendarRange({ start, end }: CalendarRange, today: ReferenceDate): string {
  if (start === end) {
    return formatShortDate(end, today);
  }
  const isSingleYear = isInReferenceYear(start, end);
  return `${formatShortDate(start, end)} – ${formatShortDate(end, isSingleYear ? today : null)}`;
}

/** Returns the local time of an ISO `timestamp` as "09:41". */
export function formatClockTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

export function formatDayOfMonth(date: CalendarDate): string {
  return String(Number(date.slice(8)));
}

/** Returns "Tu". */
export function formatWeekdayInitials(date: CalendarDate): string {
  return format(parseISO(date), 'EEEEEE');
}

/** Returns "Mar". */
export function formatShortMonth(date: CalendarDate): string {
  return format(parseISO(date), 'MMM');
}
