import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/lib/dates/calendarDate';

type PickerBounds = { minimumDate: Date; maximumDate: Date };

/** The native pickers compare instants, so the upper bound is the end of `maximumDate`. */
export function getPickerBounds(
  minimumDate: CalendarDate,
  maximumDate: CalendarDate,
): PickerBounds {
  return { minimumDate: parseISO(minimumDate), maximumDate: endOfDay(parseISO(maximumDate)) };
}
