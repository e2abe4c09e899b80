import type { AppLifecycle } from './services';

/**
 * Calls `onTick` now, again after the milliseconds that it returns, and on each lifecycle change,
 * because timeouts do not run in the background. Returns a function that stops the ticker.
 */
export function startTicker(lifecycle: AppLifecycle, onTick: () => number): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function runTick(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runTick, onTick());
  }

  runTick();
  const unsubscribe = lifecycle.subscribe(runTick);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
