import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { openAtomicStorage } from './atomicStorage';
import {
  COLLECTION_NAMES,
  EMPTY_COLLECTIONS,
  getStorageKey,
  type CollectionName,
  type Collections,
} from './collections';
import { readCollections, type MalformedCollection } from './readCollections';
import { INITIAL_SETTINGS } from '../settings/schema';

export type DatabaseState = Collections & {
  /** Collections that appear empty and reject updates because their stored value is not loaded. */
  unreadableNames: CollectionName[];
};

/** Returns the collections to replace. Runs after every earlier transaction has settled. */
type Transaction = (collections: Collections) => Partial<Collections>;

export type CollectionDatabase = Pick<StoreApi<DatabaseState>, 'getState' | 'subscribe'> & {
  /** Stores the changes atomically, then publishes them. Changes nothing when it rejects. */
  update: (transaction: Transaction) => Promise<void>;
  /** Like `update`, but also replaces unreadable collections. Requires the user's confirmation. */
  overwrite: (transaction: Transaction) => Promise<void>;
  loadUnreadable: () => Promise<void>;
};

export class UnreadableCollectionError extends Error {
  constructor(readonly collectionNames: CollectionName[]) {
    super(`Cannot update unreadable collections: collectionNames=${collectionNames.join(',')}`);
  }
}

const UNLOADED_STATE: DatabaseState = {
  ...EMPTY_COLLECTIONS,
  // Settings that fail to load may hold an opt-out.
  settings: { ...INITIAL_SETTINGS, analyticsEnabled: false },
  unreadableNames: COLLECTION_NAMES,
};

function listNames(collections: Partial<Collections>): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => name in collections);
}

/** Resolves once loading has ended, so nothing can be written earlier. */
export async function openCollectionDatabase(
  services: Pick<Services, 'storage' | 'createId'>,
): Promise<CollectionDatabase> {
  const storage = await openAtomicStorage(services.storage, services.createId);
  const { getState, setState, subscribe } = createStore(() => UNLOADED_STATE);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function publishValues(values: Partial<Collections>, readableNames: CollectionName[]): void {
    const { unreadableNames } = getState();
    const remainingNames = unreadableNames.filter((name) => !readableNames.includes(name));
    const isUnchanged = remainingNames.length === unreadableNames.length;
    setState({ ...values, unreadableNames: isUnchanged ? unreadableNames : remainingNames });
  }

  async function commitChanges(
    changes: Partial<Collections>,
    names: CollectionName[],
  ): Promise<void> {
    await storage.writeTexts(
      names.map((name) => ({ key: getStorageKey(name), text: JSON.stringify(changes[name]) })),
    );
    publishValues(changes, names);
    await storage.checkpointJournal();
  }

  async function runUpdate(transaction: Transaction): Promise<void> {
    const state = getState();
    const changes = transaction(state);
    const changedNames = listNames(changes).filter((name) => changes[name] !== state[name]);
    const blockedNames = changedNames.filter((name) => state.unreadableNames.includes(name));
    if (blockedNames.length > 0) {
      throw new UnreadableCollectionError(blockedNames);
    }
    if (changedNames.length > 0) {
      await commitChanges(changes, changedNames);
    }
  }

  function runOverwrite(transaction: Transaction): Promise<void> {
    const changes = transaction(getState());
    return commitChanges(changes, listNames(changes));
  }

  /** A malformed collection becomes writable only after its text has a recovery copy. */
  async function saveRecoveryCopy({ collectionName, text }: MalformedCollection): Promise<void> {
    const { recoveryCopies, unreadableNames } = getState();
    if (collectionName !== 'recoveryCopies' && unreadableNames.includes('recoveryCopies')) {
      return;
    }
    if (
      !recoveryCopies.some((copy) => copy.collectionName === collectionName && copy.text === text)
    ) {
      const copy = { collectionName, text, isNoticeDismissed: false };
      await runOverwrite(() => ({ recoveryCopies: [...recoveryCopies, copy] }));
    }
    publishValues({}, [collectionName]);
  }

  async function loadUnreadable(): Promise<void> {
    const { values, malformed } = await readCollections(storage, getState().unreadableNames);
    publishValues(values, listNames(values));
    for (const collection of malformed) {
      // On failure the collection stays in `unreadableNames`, which the user is told about.
      await saveRecoveryCopy(collection).catch(() => {});
    }
  }

  await loadUnreadable();

  return {
    getState,
    subscribe,
    update: (transaction) => enqueueTask(() => runUpdate(transaction)),
    overwrite: (transaction) => enqueueTask(() => runOverwrite(transaction)),
    loadUnreadable: () => enqueueTask(loadUnreadable),
  };
}
