import { UnreadableCollectionError } from '@/lib/storage/database';
import { formatCollectionNames } from '@/lib/storage/labels';
import { useSnackbarStore } from '@/store/hooks';

function describeSaveError(error: unknown): string {
  if (error instanceof UnreadableCollectionError) {
    const names = formatCollectionNames(error.collectionNames);
    return `That wasn't saved, because your ${names} couldn't be opened. The notice on the first screen has your options.`;
  }
  return "That wasn't saved. Check that your phone has free space, then try again.";
}

/** Returns a function that runs a store write, reports a failure, and resolves to its success. */
export function useSaveAttempt(): (write: () => Promise<unknown>) => Promise<boolean> {
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const dismissPersistentMessage = useSnackbarStore((state) => state.dismissPersistentMessage);

  return async (write) => {
    dismissPersistentMessage();
    try {
      await write();
      return true;
    } catch (error) {
      showMessage({ text: describeSaveError(error), isError: true });
      return false;
    }
  };
}
