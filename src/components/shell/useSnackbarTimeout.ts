import { useEffect } from 'react';

import { isPersistentMessage, type SnackbarStore } from '@/store/snackbarStore';

const MESSAGE_TIMEOUT_MS = 8000;

/** Dismisses each non-persistent message after MESSAGE_TIMEOUT_MS. */
export function useSnackbarTimeout(snackbarStore: SnackbarStore): void {
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = snackbarStore.subscribe(({ message, dismissMessage }) => {
      clearTimeout(timeoutId);
      if (message && !isPersistentMessage(message)) {
        timeoutId = setTimeout(dismissMessage, MESSAGE_TIMEOUT_MS);
      }
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [snackbarStore]);
}
