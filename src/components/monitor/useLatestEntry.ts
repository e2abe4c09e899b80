import { findLatestEntry } from '@/lib/monitor/entries';
import type { MonitorEntry } from '@/lib/monitor/schema';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

/** Ignores future dates, which travel or a backup can produce. */
export function useLatestEntry(): MonitorEntry | undefined {
  const today = useCurrentDate();
  const monitorEntries = useMonitorStore((state) => state.monitorEntries);
  return findLatestEntry(monitorEntries, (entry) => entry.date <= today);
}
