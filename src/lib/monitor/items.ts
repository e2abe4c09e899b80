export const SYMPTOM_KEYS = [
  'fatigue',
  'nausea',
  'pain',
  'appetite',
  'sleepTrouble',
  'mouthSoreness',
  'numbness',
  'lowMood',
] as const;

export const FUNCTION_KEYS = ['selfCare', 'household', 'walking', 'concentration'] as const;

export const ITEM_KEYS = [...SYMPTOM_KEYS, ...FUNCTION_KEYS] as const;

export const RATINGS = [0, 1, 2, 3, 4] as const;

export type ItemKey = (typeof ITEM_KEYS)[number];
export type Rating = (typeof RATINGS)[number];

/** Null means not rated, which is never the same as 0. */
export type ItemRatings = Record<ItemKey, Rating | null>;

export function listRatedItemKeys(ratings: ItemRatings): ItemKey[] {
  return ITEM_KEYS.filter((itemKey) => ratings[itemKey] !== null);
}

/** Returns an object with `getValue(itemKey)` for each of the 12 items. */
export function mapItemKeys<Value>(getValue: (itemKey: ItemKey) => Value): Record<ItemKey, Value> {
  const entries = ITEM_KEYS.map((itemKey) => [itemKey, getValue(itemKey)]);
  return Object.fromEntries(entries) as Record<ItemKey, Value>;
}
