import type { MonitorEntry } from './schema';
import type { CalendarDate } from '../dates/calendarDate';
import { isDateInRange, listDatesInRange, type CalendarRange } from '../dates/dateRange';

export type MonitorRecords = { monitorEntries: MonitorEntry[]; treatmentDates: CalendarDate[] };

export type MonitorDay = {
  date: CalendarDate;
  entry: MonitorEntry | undefined;
  isTreatmentDay: boolean;
};

/** Every day of a range, including those without an entry. */
export type MonitorPeriod = {
  range: CalendarRange;
  days: MonitorDay[];
  /** Days with an entry. A treatment marker alone does not count. */
  recordedDayCount: number;
};

export function buildMonitorPeriod(
  range: CalendarRange,
  { monitorEntries, treatmentDates }: MonitorRecords,
): MonitorPeriod {
  const entries = monitorEntries.filter((entry) => isDateInRange(entry.date, range));
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const treatmentDateSet = new Set(treatmentDates);
  const days = listDatesInRange(range).map((date) => ({
    date,
    entry: entriesByDate.get(date),
    isTreatmentDay: treatmentDateSet.has(date),
  }));
  return { range, days, recordedDayCount: entries.length };
}

export function getRangeOfDays(days: MonitorDay[]): CalendarRange {
  const start = days.at(0)?.date;
  const end = days.at(-1)?.date;
  if (!start || !end) {
    throw new Error('Cannot determine a range: days.length=0');
  }
  return { start, end };
}
