import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Follows `value` only while the screen is focused, so a hidden tab does no work on each save. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) {
    setFocusedValue(value);
  }
  return focusedValue;
}
