import { createContext, useContext, useState } from 'react';

/** Whether the enclosing tab is the visible one. Null outside the tabs. */
export const TabVisibilityContext = createContext<boolean | null>(null);

export function useIsInsideTab(): boolean {
  return useContext(TabVisibilityContext) !== null;
}

/** Follows `value` only while the tab is visible, so a hidden tab does no work on each save. */
export function useValueWhileTabVisible<Value extends object>(value: Value): Value {
  const isVisible = useContext(TabVisibilityContext);
  const [visibleValue, setVisibleValue] = useState(value);
  if (isVisible && value !== visibleValue) {
    setVisibleValue(value);
  }
  return visibleValue;
}
