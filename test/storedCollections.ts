import { randomUUID } from 'node:crypto';

import { openCollectionDatabase } from '@/lib/storage/database';

import { buildSettings } from './builders';
import { copyStorage, createFakeStorage } from './fakes/storage';

export function openDatabase(storage) {
  return openCollectionDatabase({ storage, createId: randomUUID });
}

/** Returns storage that holds `collections` and, unless they have their own, first-run settings. */
export async function createSeededStorage(collections = {}) {
  const storage = createFakeStorage();
  const database = await openDatabase(storage);
  await database.overwrite(() => ({ settings: buildSettings(), ...collections }));
  return storage;
}

/** Returns the collections that a new process would load from `storage`. */
export async function loadStoredCollections(storage) {
  const database = await openDatabase(copyStorage(storage));
  return database.getState();
}
