import { randomUUID } from 'node:crypto';

import { openCollectionDatabase } from '@/lib/storage/database';
import { loadAppStores } from '@/store/appStores';

import { buildSettings } from './builders';
import { createFakeServices } from './fakes/services';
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

/**
 * Returns the stores without a UI. `getState` merges the state and actions of every domain store.
 */
export async function loadStores(storage, serviceOverrides) {
  const stores = await loadAppStores(createFakeServices({ storage, ...serviceOverrides }));
  const domainStores = Object.values(stores).filter((store) => 'getState' in store);
  return { getState: () => Object.assign({}, ...domainStores.map((store) => store.getState())) };
}
