import type { KeyValueStorage } from '../services';
import { parseChunkIndex } from './chunks';

export const JOURNAL_KEY = 'andante/journal';

/** Committed rows, by storage key, that may not have been copied to their own keys yet. */
export type Journal = Map<string, string>;

/** A malformed journal is an incomplete write, so it commits nothing. */
export function parseJournal(text: string): Journal {
  try {
    return new Map(JSON.parse(text));
  } catch {
    return new Map();
  }
}

/** The commit point of every change: one atomic row write. */
export function writeJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  return storage.setItem(JOURNAL_KEY, JSON.stringify([...journal]));
}

/**
 * Copies each row to its key, removes its unreferenced chunks, then removes the journal.
 * Idempotent.
 */
export async function applyJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  for (const [key, row] of journal) {
    await storage.setItem(key, row);
    const referencedKeys = new Set(parseChunkIndex(row));
    for (const storedKey of storedKeys) {
      if (storedKey.startsWith(`${key}/`) && !referencedKeys.has(storedKey)) {
        await storage.removeItem(storedKey);
      }
    }
  }
  await storage.removeItem(JOURNAL_KEY);
}
