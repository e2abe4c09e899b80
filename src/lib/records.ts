export function findById<Item extends { id: string }>(
  records: Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function findByDate<Item extends { date: string }>(
  records: Item[],
  date: string,
): Item | undefined {
  return records.find((record) => record.date === date);
}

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

export function removeByDate<Item extends { date: string }>(records: Item[], date: string): Item[] {
  return records.filter((record) => record.date !== date);
}
