import { Buffer } from 'node:buffer';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

/** In-memory storage that holds UTF-8 and, like Android, cannot read a row over 2 MiB. */
export function createFakeStorage(initialRows = {}) {
  const rows = new Map(Object.entries(initialRows));
  const faults = {
    delayMs: 0,
    failsListing: false,
    /** Reading one of these keys rejects. */
    unreadableKeys: [],
    /** Reading one of these keys returns null, as on iOS after a failed read. */
    nullKeys: [],
    /** The number of further writes and removals that succeed. */
    remainingWriteCount: Infinity,
  };

  async function waitForDelay() {
    if (faults.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
    }
  }

  async function beginWrite(key) {
    await waitForDelay();
    if (faults.remainingWriteCount <= 0) {
      throw new Error(`Injected write failure: key=${key}`);
    }
    faults.remainingWriteCount -= 1;
  }

  return {
    rows,
    faults,
    getAllKeys: async () => {
      await waitForDelay();
      if (faults.failsListing) {
        throw new Error('Injected getAllKeys failure');
      }
      return [...rows.keys()];
    },
    getItem: async (key) => {
      await waitForDelay();
      const row = rows.get(key) ?? null;
      if (
        faults.unreadableKeys.includes(key) ||
        Buffer.byteLength(row ?? '') > ANDROID_MAX_ROW_BYTES
      ) {
        throw new Error(`Injected read failure: key=${key}`);
      }
      return faults.nullKeys.includes(key) ? null : row;
    },
    setItem: async (key, value) => {
      await beginWrite(key);
      rows.set(key, Buffer.from(value).toString());
    },
    removeItem: async (key) => {
      await beginWrite(key);
      rows.delete(key);
    },
  };
}

/** Returns fault-free storage with the rows that a new process would find in `storage` now. */
export function copyStorage(storage) {
  return createFakeStorage(Object.fromEntries(storage.rows));
}
