import { millisecondsInSecond } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { startTicker } from '@/lib/ticker';
import { getElapsedMs } from '@/lib/timer/activityTimer';
import type { ActivityTimer } from '@/lib/timer/schema';
import { useServices } from '@/store/hooks';

/**
 * Re-renders on each elapsed second while the screen is focused, and on return to the foreground.
 */
export function useElapsedMs(timer: ActivityTimer): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useFocusEffect(
    useCallback(() => {
      if (timer.runningSince === null) {
        return undefined;
      }
      return startTicker(lifecycle, () => {
        const tickTime = clock.getNow();
        setNow(tickTime);
        return millisecondsInSecond - (getElapsedMs(timer, tickTime) % millisecondsInSecond);
      });
    }, [timer, clock, lifecycle]),
  );

  return getElapsedMs(timer, now);
}
