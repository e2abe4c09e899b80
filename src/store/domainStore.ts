import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Analytics } from '@/lib/analytics/analytics';
import type { Services } from '@/lib/services';
import type { CollectionDatabase, DatabaseState } from '@/lib/storage/database';

export type StoreDependencies = {
  database: CollectionDatabase;
  services: Services;
  analytics: Analytics;
};

export type DomainStore<Key extends keyof DatabaseState, Actions> = StoreApi<
  Pick<DatabaseState, Key> & Actions
>;

/**
 * Creates a store with `actions` and the database values named by `keys`. Actions write through
 * `database`, so the store changes only after storage has, and an action rejects if its write fails.
 */
export function createDomainStore<Key extends keyof DatabaseState, Actions>(
  database: CollectionDatabase,
  keys: Key[],
  actions: Actions,
): DomainStore<Key, Actions> {
  function selectState(): Pick<DatabaseState, Key> & Actions {
    const entries = keys.map((key) => [key, database.getState()[key]]);
    return { ...Object.fromEntries(entries), ...actions };
  }

  const store = createStore(selectState);
  database.subscribe(() => store.setState(selectState()));
  return store;
}
