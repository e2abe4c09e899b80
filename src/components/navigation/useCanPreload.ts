import { startTransition, useEffect, useState } from 'react';

const PRELOAD_DELAY_MS = 100;

/** Becomes true shortly after the first frame, in a render that a tap can interrupt. */
export function useCanPreload(): boolean {
  const [canPreload, setCanPreload] = useState(false);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const frameId = requestAnimationFrame(() => {
      timeoutId = setTimeout(() => startTransition(() => setCanPreload(true)), PRELOAD_DELAY_MS);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, []);

  return canPreload;
}
