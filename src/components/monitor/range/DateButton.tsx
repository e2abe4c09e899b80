import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDatePicker } from '@/components/form/useDatePicker';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatShortDate } from '@/lib/dates/dateFormat';

type Props = {
  label: string;
  groupLabel: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export function DateButton({ label, groupLabel, date, onChange }: Props): ReactNode {
  const { colors } = useDisplay();
  const { openDatePicker, datePickerElement } = useDatePicker({
    title: label,
    initialDate: date,
    onSelect: onChange,
  });
  const dateText = formatShortDate(date, null);

  return (
    <>
      <Touchable
        label={`${label}, ${groupLabel}, ${dateText}`}
        onPress={openDatePicker}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.controlOutline },
        ]}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyBold" color="primary">
          {dateText}
        </AppText>
      </Touchable>
      {datePickerElement}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
