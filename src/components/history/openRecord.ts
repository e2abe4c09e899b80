import { router } from 'expo-router';

import type { HistoryItem } from '@/lib/history/historyItems';

export function openRecord({ type, record }: HistoryItem): void {
  router.navigate({ pathname: '/history/record', params: { type, id: record.id } });
}
