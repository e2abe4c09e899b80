import { useRef, useState } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import type { ValidatedBackup } from '@/lib/backup/backupFile';
import { parseBackupFile } from '@/lib/backup/parseBackupFile';
import { BackupValidationError } from '@/lib/backup/validationError';
import { useBackupStore, useServices, useSnackbarStore } from '@/store/hooks';

export type ImportState =
  | { status: 'validating'; progress: number }
  | { status: 'failed'; title: string; explanation: string }
  | { status: 'ready' | 'replacing'; backup: ValidatedBackup };

type BackupImport = {
  state: ImportState | null;
  startImport: () => Promise<void>;
  replaceAll: (backup: ValidatedBackup) => Promise<void>;
  /** Does nothing while records are being replaced. */
  cancelImport: () => void;
};

const READ_FAILURE = {
  title: "This file couldn't be opened",
  explanation: 'If it is stored online, download it to this phone first.',
};

export function useBackupImport(): BackupImport {
  const { filePicker } = useServices();
  const replaceAllRecords = useBackupStore((store) => store.replaceAllRecords);
  const showMessage = useSnackbarStore((store) => store.showMessage);
  const attemptSave = useSaveAttempt();
  const [state, setState] = useState<ImportState | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function validatePickedFile(signal: AbortSignal): Promise<ImportState | null> {
    try {
      const file = await filePicker.pickFile();
      if (!file) {
        return null;
      }
      const onProgress = (progress: number): void => setState({ status: 'validating', progress });
      onProgress(0);
      return {
        status: 'ready',
        backup: await parseBackupFile(file, { onProgress, signal }).finally(file.deleteCopy),
      };
    } catch (error) {
      const { title, explanation } = error instanceof BackupValidationError ? error : READ_FAILURE;
      return { status: 'failed', title, explanation };
    }
  }

  async function startImport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await validatePickedFile(signal);
    setState(signal.aborted ? null : result);
  }

  async function replaceAll(backup: ValidatedBackup): Promise<void> {
    setState({ status: 'replacing', backup });
    if (await attemptSave(() => replaceAllRecords(backup))) {
      setState(null);
      showMessage({ text: 'Backup restored' });
    } else {
      setState({ status: 'ready', backup });
    }
  }

  function cancelImport(): void {
    if (state?.status !== 'replacing') {
      controllerRef.current?.abort();
      setState(null);
    }
  }

  return { state, startImport, replaceAll, cancelImport };
}
