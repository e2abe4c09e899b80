import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { startTicker } from '@/lib/ticker';
import type { AppStores } from '@/store/appStores';

/** Refreshes the current date at the start of each minute and on return to the foreground. */
export function useClockRefresh({ clockStore, services: { clock, lifecycle } }: AppStores): void {
  useEffect(
    () =>
      startTicker(lifecycle, () => {
        clockStore.getState().refreshClock();
        return millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
      }),
    [clockStore, clock, lifecycle],
  );
}
