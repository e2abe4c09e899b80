import { createContext, useContext, useDeferredValue } from 'react';
import { useDebounce } from 'use-debounce';

const HIDDEN_UPDATE_DELAY_MS = 300;

/** Whether the enclosing tab is the visible one. Null outside the tabs. */
export const TabVisibilityContext = createContext<boolean | null>(null);

export function useIsInsideTab(): boolean {
  return useContext(TabVisibilityContext) !== null;
}

/** While the tab is hidden, follows `value` after a delay, in a render that a tap can interrupt. */
export function useDeferredWhileTabHidden<Value>(value: Value): Value {
  const isVisible = useContext(TabVisibilityContext);
  const [debouncedValue] = useDebounce(value, HIDDEN_UPDATE_DELAY_MS);
  const deferredValue = useDeferredValue(debouncedValue);
  return isVisible ? value : deferredValue;
}
