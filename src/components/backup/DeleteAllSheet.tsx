import { useState, type ReactNode } from 'react';

import { AppTextInput } from '@/components/form/AppTextInput';
import { FieldGroup } from '@/components/form/FieldGroup';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useBackupStore } from '@/store/hooks';

type Props = { onClose: () => void };

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteAllSheet({ onClose }: Props): ReactNode {
  const deleteAllData = useBackupStore((state) => state.deleteAllData);
  const attemptSave = useSaveAttempt();
  const [confirmationText, setConfirmationText] = useState('');

  return (
    <ConfirmSheet
      title="Delete all data?"
      description="Every record and setting on this phone will be removed. Backups you exported stay where you put them. This can't be undone."
      confirmLabel="Delete all"
      isConfirmDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
      onConfirm={() => attemptSave(deleteAllData)}
      onCancel={onClose}
    >
      <FieldGroup label={FIELD_LABEL}>
        <AppTextInput
          label={FIELD_LABEL}
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldGroup>
    </ConfirmSheet>
  );
}
