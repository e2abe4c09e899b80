/** Counts code points, so a simple emoji is one character instead of two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "1 day" or "7 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Sorts by code unit, which is chronological for ISO dates and faster than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
