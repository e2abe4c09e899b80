import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { DatePickerProps } from '@/lib/services';

export function IosDatePicker({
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

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
