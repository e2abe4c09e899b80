import type { KeyValueStorage } from '../services';
import { formatChunkIndex, parseChunkIndex, splitOversizedText, type Chunk } from './chunks';
import { applyJournal, JOURNAL_KEY, parseJournal, writeJournal, type Journal } from './journal';

/** Text values of any size. The caller must not overlap writes. */
export type AtomicStorage = {
  /** Resolves to null when `key` did not exist at opening. Rejects when it cannot be read. */
  readText: (key: string) => Promise<string | null>;
  /** Stores all of `values` or, when it rejects or the process dies, none of them. */
  writeTexts: (values: { key: string; text: string }[]) => Promise<void>;
  /**
   * Moves committed rows out of the journal and removes their old chunks. Never rejects: an
   * unapplied journal stays readable, and the next call applies it.
   */
  checkpointJournal: () => Promise<void>;
};

type PreparedWrite = { key: string; row: string; chunks: Chunk[]; newChunks: Chunk[] };

export async function openAtomicStorage(
  storage: KeyValueStorage,
  createId: () => string,
): Promise<AtomicStorage> {
  const initialKeys = new Set(await storage.getAllKeys());
  const committedChunks = new Map<string, Chunk[]>();
  let journal: Journal = initialKeys.has(JOURNAL_KEY)
    ? parseJournal(await readExistingRow(JOURNAL_KEY))
    : new Map();

  async function readExistingRow(key: string): Promise<string> {
    const row = await storage.getItem(key);
    // After a failed file read, iOS returns null for a key that exists.
    if (row === null) {
      throw new Error(`Storage returned null for an existing row: key=${key}`);
    }
    return row;
  }

  async function readText(key: string): Promise<string | null> {
    if (!journal.has(key) && !initialKeys.has(key)) {
      return null;
    }
    const row = journal.get(key) ?? (await readExistingRow(key));
    const chunks = await Promise.all(
      parseChunkIndex(row).map(async (chunkKey) => ({
        key: chunkKey,
        text: await readExistingRow(chunkKey),
      })),
    );
    committedChunks.set(key, chunks);
    return chunks.length > 0 ? chunks.map((chunk) => chunk.text).join('') : row;
  }

  /**
   * Reuses unchanged chunks. A changed chunk gets a new key, so committed data is never
   * overwritten.
   */
  function prepareWrite(key: string, text: string): PreparedWrite {
    const oldChunks = committedChunks.get(key) ?? [];
    const chunks = splitOversizedText(text).map((part, index) => ({
      key: oldChunks[index]?.text === part ? oldChunks[index].key : `${key}/${createId()}`,
      text: part,
    }));
    return {
      key,
      row: chunks.length > 0 ? formatChunkIndex(chunks) : text,
      chunks,
      newChunks: chunks.filter((chunk, index) => chunk.key !== oldChunks[index]?.key),
    };
  }

  async function checkpointJournal(): Promise<void> {
    try {
      await applyJournal(storage, journal);
      journal = new Map();
    } catch {}
  }

  async function writeTexts(values: { key: string; text: string }[]): Promise<void> {
    const writes = values.map(({ key, text }) => prepareWrite(key, text));
    const newChunks = writes.flatMap((write) => write.newChunks);
    const nextJournal = new Map(journal);
    writes.forEach(({ key, row }) => nextJournal.set(key, row));

    try {
      for (const chunk of newChunks) {
        await storage.setItem(chunk.key, chunk.text);
      }
      await writeJournal(storage, nextJournal);
    } catch (error) {
      await checkpointJournal();
      await Promise.allSettled(newChunks.map((chunk) => storage.removeItem(chunk.key)));
      throw error;
    }

    journal = nextJournal;
    writes.forEach(({ key, chunks }) => committedChunks.set(key, chunks));
  }

  return { readText, writeTexts, checkpointJournal };
}
