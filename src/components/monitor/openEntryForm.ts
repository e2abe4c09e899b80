import { router } from 'expo-router';

import type { CalendarDate } from '@/lib/dates/calendarDate';

export function openEntryForm(date: CalendarDate): void {
  router.navigate({ pathname: '/monitor/entry', params: { date } });
}
