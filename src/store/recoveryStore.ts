import { toCalendarDate } from '@/lib/dates/calendarDate';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  /** Resolves to true when every collection is readable afterwards. */
  retryUnreadable: () => Promise<boolean>;
  /** Replaces each unreadable collection with the empty value that the app is showing. */
  resetUnreadable: () => Promise<void>;
  shareRecoveryCopies: () => Promise<void>;
  dismissRecoveryNotice: () => Promise<void>;
};

export type RecoveryStore = DomainStore<'unreadableNames' | 'recoveryCopies', Actions>;

export function createRecoveryStore({ database, services }: StoreDependencies): RecoveryStore {
  const actions: Actions = {
    retryUnreadable: async () => {
      await database.loadUnreadable();
      return database.getState().unreadableNames.length === 0;
    },

    resetUnreadable: () =>
      database.overwrite((collections) =>
        Object.fromEntries(
          database.getState().unreadableNames.map((name) => [name, collections[name]]),
        ),
      ),

    shareRecoveryCopies: () => {
      const copies = database
        .getState()
        .recoveryCopies.map(({ collectionName, text }) => ({ collectionName, text }));
      return services.sharing.shareFile({
        fileName: `Andante-recovery-copy-${toCalendarDate(services.clock.getNow())}.json`,
        text: JSON.stringify(copies, null, 2),
      });
    },

    dismissRecoveryNotice: () =>
      database.update(({ recoveryCopies }) => ({
        recoveryCopies: recoveryCopies.map((copy) => ({ ...copy, isNoticeDismissed: true })),
      })),
  };

  return createDomainStore(database, ['unreadableNames', 'recoveryCopies'], actions);
}
