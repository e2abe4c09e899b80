import { listRatedItemKeys, mapItemKeys, type ItemRatings } from './items';
import type { MonitorEntry } from './schema';
import type { CalendarDate } from '../dates/calendarDate';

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
