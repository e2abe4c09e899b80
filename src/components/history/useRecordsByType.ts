import { useMemo } from 'react';

import type { RecordsByType } from '@/lib/history/historyItems';
import { useMonitorStore, usePlanStore, useReflectionStore, useTimerStore } from '@/store/hooks';

export function useRecordsByType(): RecordsByType {
  const checkIns = usePlanStore((state) => state.checkIns);
  const plans = usePlanStore((state) => state.plans);
  const sessions = useTimerStore((state) => state.sessions);
  const reflections = useReflectionStore((state) => state.reflections);
  const baseline = useMonitorStore((state) => state.baseline);
  const monitorEntries = useMonitorStore((state) => state.monitorEntries);

  return useMemo(
    () => ({
      checkIn: checkIns,
      plan: plans,
      session: sessions,
      reflection: reflections,
      baseline: baseline ? [baseline] : [],
      monitorEntry: monitorEntries,
    }),
    [checkIns, plans, sessions, reflections, baseline, monitorEntries],
  );
}
