import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { ValidatedBackup } from '@/lib/backup/backupFile';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import { formatLongDate } from '@/lib/dates/dateFormat';

import { RecordCountTable } from './RecordCountTable';
import type { ImportState } from './useBackupImport';
import { ValidationProgressBar } from './ValidationProgressBar';

type Props = {
  state: ImportState;
  onReplace: (backup: ValidatedBackup) => Promise<void>;
  onCancel: () => void;
};

type SheetContent = { title: string; description: string; body: ReactNode };

function getSheetContent({ state, onReplace, onCancel }: Props): SheetContent {
  const cancelButton = (
    <ActionButton
      label="Cancel"
      variant="outlined"
      isDisabled={state.status === 'replacing'}
      onPress={onCancel}
    />
  );

  if (state.status === 'validating') {
    return {
      title: 'Checking the backup',
      description: 'Nothing on this phone changes yet.',
      body: (
        <>
          <ValidationProgressBar fraction={state.progress} />
          {cancelButton}
        </>
      ),
    };
  }
  if (state.status === 'failed') {
    return {
      title: state.title,
      description: state.explanation,
      body: (
        <>
          <AppText variant="bodyBold">Nothing on this phone has changed.</AppText>
          <ActionButton label="Close" onPress={onCancel} />
        </>
      ),
    };
  }
  return {
    title: 'Replace your records?',
    description: `Backup from ${formatLongDate(toCalendarDate(parseISO(state.backup.exportedAt)), null)}`,
    body: (
      <>
        <RecordCountTable backupCollections={state.backup.collections} />
        <AppText variant="secondary" color="textSecondary">
          The records on this phone will be removed. This can&apos;t be undone.
        </AppText>
        <EqualColumns>
          {cancelButton}
          <ActionButton
            label="Replace all"
            variant="destructive"
            onPress={() => onReplace(state.backup)}
          />
        </EqualColumns>
      </>
    ),
  };
}

/** One sheet serves every state, because iOS cannot present a modal while another is closing. */
export function ImportSheet(props: Props): ReactNode {
  const { title, description, body } = getSheetContent(props);
  useAnnouncement(`${title} ${description}`);

  return (
    <BottomSheet title={title} description={description} onClose={props.onCancel}>
      {body}
    </BottomSheet>
  );
}
