import { compareStrings } from '../text';
import type { Activity, ActivityCategory, ActivityEnergyLevel } from './schema';

/** An empty list matches every activity. */
export type LibraryFilter = {
  query: string;
  categories: ActivityCategory[];
  energyLevels: ActivityEnergyLevel[];
};

export type LibraryItem = { activity: Activity; isHidden: boolean; searchText: string };

/** Removes case, accents and apostrophes, which keyboards type in two forms. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Sorts custom activities first and hidden ones last, each group alphabetically. */
export function buildLibrary(activities: Activity[], hiddenActivityIds: string[]): LibraryItem[] {
  return activities
    .map((activity) => ({
      activity,
      isHidden: hiddenActivityIds.includes(activity.id),
      searchText: normalizeSearchText(activity.title),
    }))
    .sort(
      (first, second) =>
        Number(first.isHidden) - Number(second.isHidden) ||
        Number(first.activity.isStarter) - Number(second.activity.isStarter) ||
        compareStrings(first.searchText, second.searchText),
    );
}

export function filterLibrary(
  items: LibraryItem[],
  { query, categories, energyLevels }: LibraryFilter,
): LibraryItem[] {
  const searchTerms = normalizeSearchText(query).split(/\s+/);
  return items.filter(
    ({ activity, searchText }) =>
      searchTerms.every((term) => searchText.includes(term)) &&
      (categories.length === 0 || categories.includes(activity.category)) &&
      (energyLevels.length === 0 || energyLevels.includes(activity.energyLevel)),
  );
}
