/**
 * UTF-16 units per row. Android cannot read a row over 2 MiB, and the journal holds up to one row
 * per collection at up to 3 bytes per unit.
 */
const MAX_ROW_LENGTH = 32 * 1024;

const CHUNK_INDEX_PREFIX = 'chunks:';

export type Chunk = { key: string; text: string };

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns no parts when `text` fits one row. Never splits a surrogate pair: rows are UTF-8. */
export function splitOversizedText(text: string): string[] {
  if (text.length <= MAX_ROW_LENGTH) {
    return [];
  }
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_ROW_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

export function formatChunkIndex(chunks: Chunk[]): string {
  return CHUNK_INDEX_PREFIX + chunks.map((chunk) => chunk.key).join(',');
}

/** Returns the chunk keys that `row` lists, or none when `row` is the value itself. */
export function parseChunkIndex(row: string): string[] {
  return row.startsWith(CHUNK_INDEX_PREFIX) ? row.slice(CHUNK_INDEX_PREFIX.length).split(',') : [];
}
