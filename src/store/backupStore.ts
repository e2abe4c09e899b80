import {
  createBackupFile,
  selectBackupCollections,
  type BackupCollections,
  type ValidatedBackup,
} from '@/lib/backup/backupFile';
import { getResetCollections, getRestoredCollections } from '@/lib/backup/replacement';
import type { TextFile } from '@/lib/services';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  getBackupCollections: () => BackupCollections;
  createExportFile: () => TextFile;
  replaceAllRecords: (backup: ValidatedBackup) => Promise<void>;
  deleteAllData: () => Promise<void>;
};

export type BackupStore = DomainStore<never, Actions>;

export function createBackupStore({
  database,
  services,
  analytics,
}: StoreDependencies): BackupStore {
  const actions: Actions = {
    getBackupCollections: () => selectBackupCollections(database.getState()),

    createExportFile: () => {
      analytics.track('export_backup');
      return createBackupFile(actions.getBackupCollections(), services.clock.getNow());
    },

    replaceAllRecords: async (backup) => {
      await database.overwrite((current) => getRestoredCollections(backup.collections, current));
      analytics.track('import_backup');
    },

    deleteAllData: async () => {
      // Files go first: if that fails, the user is still on the screen that can try again.
      await services.sharing.deleteCachedFiles();
      await database.overwrite(getResetCollections);
    },
  };

  return createDomainStore(database, [], actions);
}
