import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { useSnackbarStore } from '@/store/hooks';

import { ConfirmSheet } from './ConfirmSheet';

export type Deletion = {
  /** Completes "Delete this …?". */
  noun: string;
  /** A sentence about what else changes or stays. */
  consequence: string;
  deleteRecord: () => Promise<void>;
};

type Props = { deletion: Deletion; onDeleted?: () => void; onClose: () => void };

export function DeleteSheet({
  deletion: { noun, consequence, deleteRecord },
  onDeleted,
  onClose,
}: Props): ReactNode {
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();

  async function confirmDeletion(): Promise<void> {
    if (await attemptSave(deleteRecord)) {
      showMessage({ text: 'Deleted' });
      onClose();
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      title={`Delete this ${noun}?`}
      description={`${consequence} This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
