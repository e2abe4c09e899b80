import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { DatePickerProps } from '@/lib/services';

import { getPickerBounds } from './pickerBounds';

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
      ...getPickerBounds(minimumDate, maximumDate),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}
