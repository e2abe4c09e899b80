import { findByDate } from '../records';
import { listRatedItemKeys, mapItemKeys, type ItemRatings } from './items';
import type { MonitorEntry } from './schema';
import type { CalendarDate } from '../dates/calendarDate';
import { calendarDateField } from '../schema/fields';

/** Returns the entry with the latest date among those that satisfy `isCandidate`. */
export function findLatestEntry(
  entries: MonitorEntry[],
  isCandidate: (entry: MonitorEntry) => boolean,
): MonitorEntry | undefined {
  // Entries are mostly in date order, so searching from the end rarely needs `isCandidate`.
  return entries.reduceRight<MonitorEntry | undefined>(
    (latest, entry) => (entry.date > (latest?.date ?? '') && isCandidate(entry) ? entry : latest),
    undefined,
  );
}

/** Returns the latest entry before `date` that has a rating to copy. */
export function findEntryToCopy(
  entries: MonitorEntry[],
  date: CalendarDate,
): MonitorEntry | undefined {
  return findLatestEntry(
    entries,
    (entry) => entry.date < date && listRatedItemKeys(entry.ratings).length > 0,
  );
}

export function fillUnratedWithZero(ratings: ItemRatings): ItemRatings {
  return mapItemKeys((itemKey) => ratings[itemKey] ?? 0);
}

/**
 * Returns `requestedDate`, or `today` when it is invalid or in the future. A future date that has
 * an entry, which travel or a backup can produce, stays editable.
 */
export function resolveEntryDate(
  requestedDate: unknown,
  entries: MonitorEntry[],
  today: CalendarDate,
): CalendarDate {
  if (!calendarDateField.isValidSync(requestedDate)) {
    return today;
  }
  return requestedDate <= today || findByDate(entries, requestedDate) ? requestedDate : today;
}
