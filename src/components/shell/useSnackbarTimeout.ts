import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isPersistentMessage, type SnackbarStore } from '@/store/snackbarStore';

const MESSAGE_TIMEOUT_MS = 8000;

/** Dismisses each non-persistent message after MESSAGE_TIMEOUT_MS. */
export function useSnackbarTimeout(snackbarStore: SnackbarStore): void {
  const { message, dismissMessage } = useStore(snackbarStore);

  useEffect(() => {
    if (!message || isPersistentMessage(message)) {
      return undefined;
    }
    const timeoutId = setTimeout(dismissMessage, MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [message, dismissMessage]);
}
