/** Replaces the element whose `key` equals that of `record`, or appends `record`. */
export function upsertBy<Item>(records: Item[], record: Item, key: keyof Item): Item[] {
  const isMatch = (candidate: Item): boolean => candidate[key] === record[key];
  if (!records.some(isMatch)) {
    return [...records, record];
  }
  return records.map((candidate) => (isMatch(candidate) ? record : candidate));
}

export function removeById<Item extends { id: string }>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

/** Removes `value` when `values` includes it, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Sorts by code unit, which is chronological for ISO dates and faster than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function findByDate<Item extends { date: string }>(
  records: Item[],
  date: string,
): Item | undefined {
  return records.find((record) => record.date === date);
}

export function findById<Item extends { id: string }>(
  records: Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

/** Splits `values` into the fewest groups of at most `maxSize`, of nearly equal size. */
export function splitEvenly<Value>(values: Value[], maxSize: number): Value[][] {
  const groupCount = Math.ceil(values.length / maxSize);
  const getBoundary = (index: number): number => Math.ceil((index * values.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    values.slice(getBoundary(index), getBoundary(index + 1)),
  );
}
