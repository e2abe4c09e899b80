import { useState } from 'react';

/**
 * Keeps returning the last non-null `value`, so a screen stays drawn while it closes after a
 * deletion.
 */
export function useLastPresentValue<Value extends object>(
  value: Value | null | undefined,
): Value | null | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
