import { useRecoveryStore, useSnackbarStore } from '@/store/hooks';

/** Returns a function that opens the share sheet with the recovery copies and reports a failure. */
export function useShareRecoveryCopies(): () => Promise<void> {
  const shareRecoveryCopies = useRecoveryStore((state) => state.shareRecoveryCopies);
  const showMessage = useSnackbarStore((state) => state.showMessage);

  return () =>
    shareRecoveryCopies().catch(() =>
      showMessage({ text: "The copy couldn't be exported. Please try again.", isError: true }),
    );
}
