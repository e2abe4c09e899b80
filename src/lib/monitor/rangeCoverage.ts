import type { CalendarDate } from '../dates/calendarDate';
import { formatCalendarRange } from '../dates/dateFormat';
import { countDaysInRange, isDateInRange, type CalendarRange } from '../dates/dateRange';
import { formatCount } from '../text';
import type { MonitorEntry } from './schema';

export function listEntriesInRange(entries: MonitorEntry[], range: CalendarRange): MonitorEntry[] {
  return entries.filter((entry) => isDateInRange(entry.date, range));
}

/** Returns "5 of 7 days recorded". */
export function formatRecordedDays(entries: MonitorEntry[], range: CalendarRange): string {
  const recordedDayCount = listEntriesInRange(entries, range).length;
  return `${recordedDayCount} of ${formatCount(countDaysInRange(range), 'day')} recorded`;
}

/** Returns "3 Mar – 9 Mar (5 of 7 days recorded)". */
export function formatRangeHeader(
  entries: MonitorEntry[],
  range: CalendarRange,
  today: CalendarDate,
): string {
  return `${formatCalendarRange(range, today)} (${formatRecordedDays(entries, range)})`;
}
