import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { DatePickerProps } from '@/lib/services';

import { getPickerBounds } from './pickerBounds';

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
        {...getPickerBounds(minimumDate, maximumDate)}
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
