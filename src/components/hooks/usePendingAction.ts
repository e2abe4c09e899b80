import { useRef, useState } from 'react';

type PendingAction = { isBusy: boolean; runAction: (action: () => unknown) => Promise<void> };

/** A faster action never becomes busy, because its indicator would only flicker. */
const BUSY_DELAY_MS = 250;

/** Ignores calls while an earlier action's promise is pending, so a double tap acts once. */
export function usePendingAction(): PendingAction {
  const [isBusy, setIsBusy] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(action: () => unknown): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    const timeoutId = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    await result.finally(() => {
      clearTimeout(timeoutId);
      isPendingRef.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, runAction };
}
