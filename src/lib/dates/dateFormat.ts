import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './calendarDate';
import type { CalendarRange } from './dateRange';

/** Dates in the year of this date are formatted without their year. Null always shows the year. */
export type ReferenceDate = CalendarDate | null;

export function isInReferenceYear(date: CalendarDate, referenceDate: ReferenceDate): boolean {
  return date.slice(0, 4) === referenceDate?.slice(0, 4);
}

function formatWithOptionalYear(
  date: CalendarDate,
  referenceDate: ReferenceDate,
  pattern: string,
): string {
  return format(
    parseISO(date),
    isInReferenceYear(date, referenceDate) ? pattern : `${pattern} yyyy`,
  );
}

/** Returns "Tuesday 9 March", with the year when it differs from that of `referenceDate`. */
export function formatLongDate(date: CalendarDate, referenceDate: ReferenceDate): string {
  return formatWithOptionalYear(date, referenceDate, 'EEEE d MMMM');
}

/** Returns "9 Mar", with the year when it differs from that of `referenceDate`. */
export function formatShortDate(date: CalendarDate, referenceDate: ReferenceDate): string {
  return formatWithOptionalYear(date, referenceDate, 'd MMM');
}

/** Returns "3 Mar – 9 Mar", with years unless both ends are in the year of `referenceDate`. */
export function formatCalendarRange(
  { start, end }: CalendarRange,
  referenceDate: ReferenceDate,
): string {
  if (start === end) {
    return formatShortDate(end, referenceDate);
  }
  const isSingleYear = isInReferenceYear(start, end);
  return `${formatShortDate(start, end)} – ${formatShortDate(end, isSingleYear ? referenceDate : null)}`;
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
