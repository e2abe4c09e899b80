import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { getDayPeriod, type DayPeriod } from '@/lib/dates/dayPeriod';
import type { Clock } from '@/lib/services';

type ClockReading = { today: CalendarDate; dayPeriod: DayPeriod };

export type ClockStore = StoreApi<ClockReading & { refreshClock: () => void }>;

export function createClockStore(clock: Clock): ClockStore {
  function readClock(): ClockReading {
    const now = clock.getNow();
    return { today: toCalendarDate(now), dayPeriod: getDayPeriod(now) };
  }

  return createStore((set) => ({ ...readClock(), refreshClock: () => set(readClock()) }));
}
