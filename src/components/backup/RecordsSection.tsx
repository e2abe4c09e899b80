import { useState, type ReactNode } from 'react';

import { useShareRecoveryCopies } from '@/components/storage/useShareRecoveryCopies';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { useRecoveryStore, useServices } from '@/store/hooks';

import { DeleteAllSheet } from './DeleteAllSheet';
import { ImportBackupRow } from './ImportBackupRow';
import { useBackupExport } from './useBackupExport';

export function RecordsSection(): ReactNode {
  const { shareFile, saveToDirectory } = useServices().sharing;
  const hasRecoveryCopies = useRecoveryStore((state) => state.recoveryCopies.length > 0);
  const shareRecoveryCopies = useShareRecoveryCopies();
  const exportRecords = useBackupExport();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <JoinedRows>
        <LinkRow
          title="Export backup"
          subtitle="A file you keep. It isn't encrypted."
          badge={{ icon: 'share-outline', tone: 'primary' }}
          onPress={() => exportRecords(shareFile)}
        />
        {saveToDirectory && (
          <LinkRow
            title="Save backup to a folder"
            subtitle="The same file, in a folder you choose"
            badge={{ icon: 'folder-outline', tone: 'primary' }}
            onPress={() => exportRecords(saveToDirectory)}
          />
        )}
        <ImportBackupRow title="Import backup" subtitle="Replaces the records on this phone" />
        {hasRecoveryCopies && (
          <LinkRow
            title="Export recovery copy"
            subtitle="The records that couldn't be read"
            badge={{ icon: 'document-outline', tone: 'joy' }}
            onPress={shareRecoveryCopies}
          />
        )}
        <LinkRow
          title="Delete all data"
          badge={{ icon: 'trash-outline', tone: 'error' }}
          onPress={() => setIsDeleting(true)}
        />
      </JoinedRows>
      {isDeleting && <DeleteAllSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
