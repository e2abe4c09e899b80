import { useRef, useState } from 'react';

type PendingAction = { isPending: boolean; runAction: (action: () => unknown) => Promise<void> };

/** Ignores calls while an earlier action's promise is pending, so a double tap acts once. */
export function usePendingAction(): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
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
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
