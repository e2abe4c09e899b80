import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { DatePickerProps } from '@/lib/services';

export function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      minimumDate: parseISO(minimumDate),
      maximumDate: endOfDay(parseISO(maximumDate)),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}
