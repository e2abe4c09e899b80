import { useMemo } from 'react';

import type { CalendarRange } from '@/lib/dates/dateRange';
import { buildMonitorPeriod, type MonitorPeriod } from '@/lib/monitor/period';
import { useMonitorStore } from '@/store/hooks';

export function useMonitorPeriod({ start, end }: CalendarRange): MonitorPeriod {
  const monitorEntries = useMonitorStore((state) => state.monitorEntries);
  const treatmentDates = useMonitorStore((state) => state.treatmentDates);

  return useMemo(
    () => buildMonitorPeriod({ start, end }, { monitorEntries, treatmentDates }),
    [start, end, monitorEntries, treatmentDates],
  );
}
