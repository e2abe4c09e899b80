import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { DatePickerProps } from '@/lib/services';

function AndroidDatePicker({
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

function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useDisplay();
  const [value, setValue] = useState(() => parseISO(initialDate));

  return (
    <DatePickerSheet
      title={title}
      onConfirm={() => onSelect(toCalendarDate(value))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        minimumDate={parseISO(minimumDate)}
        maximumDate={endOfDay(parseISO(maximumDate))}
        onValueChange={(_event, date) => setValue(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </DatePickerSheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
