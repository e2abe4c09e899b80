import { BACKUP_COLLECTION_NAMES } from '@/lib/backup/backupFile';
import type { TextFile } from '@/lib/services';
import { formatCollectionNames } from '@/lib/storage/labels';
import { useBackupStore, useRecoveryStore, useSnackbarStore } from '@/store/hooks';

type DeliverFile = (file: TextFile) => Promise<'saved' | 'cancelled' | void>;

/**
 * Returns a function that hands a new backup to `deliverFile`. The share sheet does not report its
 * result, so only a write to a directory is confirmed.
 */
export function useBackupExport(): (deliverFile: DeliverFile) => Promise<void> {
  const createExportFile = useBackupStore((state) => state.createExportFile);
  const unreadableNames = useRecoveryStore((state) => state.unreadableNames);
  const recoveryCopies = useRecoveryStore((state) => state.recoveryCopies);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);

  const missingNames = BACKUP_COLLECTION_NAMES.filter(
    (name) =>
      unreadableNames.includes(name) || recoveryCopies.some((copy) => copy.collectionName === name),
  );

  return async (deliverFile) => {
    dismissMessage();
    try {
      const result = await deliverFile(createExportFile());
      if (result !== 'cancelled' && missingNames.length > 0) {
        showMessage({
          text: `This backup leaves out your ${formatCollectionNames(missingNames)} that couldn't be read.`,
          isError: true,
        });
      } else if (result === 'saved') {
        showMessage({ text: 'Backup saved to the folder' });
      }
    } catch {
      showMessage({
        text: "The backup couldn't be exported. Check that your phone has free space, then try again.",
        isError: true,
      });
    }
  };
}
