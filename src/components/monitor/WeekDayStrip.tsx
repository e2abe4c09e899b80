import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING, TARGET_SIZE } from '@/constants/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { MonitorDay } from '@/lib/monitor/period';

import { WeekDayButton } from './WeekDayButton';

type Props = {
  days: MonitorDay[];
  /** With a selected date the days are radio buttons; without one they are plain buttons. */
  selectedDate?: CalendarDate;
  onPress: (date: CalendarDate) => void;
};

const SINGLE_ROW_WIDTH = 7 * TARGET_SIZE.regular;

export function WeekDayStrip({ days, selectedDate, onPress }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const { width } = useWindowDimensions();
  const fitsOneRow = !isLargeText && width - 2 * SPACING.md >= SINGLE_ROW_WIDTH;

  return (
    <View
      role={selectedDate ? 'radiogroup' : 'group'}
      aria-label="Days"
      style={fitsOneRow ? styles.singleRow : styles.wrappedRows}
    >
      {days.map((day) => (
        <WeekDayButton
          key={day.date}
          date={day.date}
          isRecorded={day.entry !== undefined}
          isTreatmentDay={day.isTreatmentDay}
          isChecked={selectedDate ? day.date === selectedDate : undefined}
          onPress={onPress}
          style={fitsOneRow ? styles.singleRowDay : styles.wrappedDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width may extend into a card's padding, which keeps each target at full size.
  singleRow: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: SINGLE_ROW_WIDTH,
  },
  singleRowDay: { flex: 1 },
  wrappedRows: { flexDirection: 'row', flexWrap: 'wrap' },
  wrappedDay: { minWidth: '25%' },
});
