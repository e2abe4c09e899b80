import type { Deletion } from '@/components/ui/DeleteSheet';
import { formatLongDate } from '@/lib/dates/dateFormat';
import type { HistoryItem } from '@/lib/history/historyItems';
import {
  useCurrentDate,
  useMonitorStore,
  usePlanStore,
  useReflectionStore,
  useTimerStore,
} from '@/store/hooks';

/** Returns null without an `item` and for the baseline, which can only be edited. */
export function useDeletion(item: HistoryItem | null | undefined): Deletion | null {
  const today = useCurrentDate();
  const deleteCheckInWithPlan = usePlanStore((state) => state.deleteCheckInWithPlan);
  const deleteSession = useTimerStore((state) => state.deleteSession);
  const deleteReflection = useReflectionStore((state) => state.deleteReflection);
  const deleteEntry = useMonitorStore((state) => state.deleteEntry);

  if (!item) {
    return null;
  }
  const { id, date } = item.record;
  const dateText = formatLongDate(date, today);
  const consequence = `Your other records from ${dateText} stay.`;

  switch (item.type) {
    case 'checkIn':
    case 'plan':
      return {
        noun: 'check-in and plan',
        consequence,
        deleteRecord: () => deleteCheckInWithPlan(date),
      };
    case 'session':
      return { noun: 'activity session', consequence, deleteRecord: () => deleteSession(id) };
    case 'reflection':
      return { noun: 'reflection', consequence, deleteRecord: () => deleteReflection(id) };
    case 'monitorEntry':
      return {
        noun: 'entry',
        consequence: `${dateText} will show as not recorded.`,
        deleteRecord: () => deleteEntry(date),
      };
    case 'baseline':
      return null;
  }
}
