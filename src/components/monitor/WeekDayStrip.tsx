import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TARGET_SIZE } from '@/constants/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatLongDate } from '@/lib/dates/dateFormat';
import type { MonitorDay } from '@/lib/monitor/period';
import { useCurrentDate } from '@/store/hooks';

import { WeekDayTile } from './WeekDayTile';

type Props = {
  days: MonitorDay[];
  /** With a selected date the days are radio buttons; without one they are plain buttons. */
  selectedDate?: CalendarDate;
  onPress: (date: CalendarDate) => void;
};

const SINGLE_ROW_WIDTH = 7 * TARGET_SIZE.regular;

function describeDay({ date, entry, isTreatmentDay }: MonitorDay, today: CalendarDate): string {
  return `${formatLongDate(date, today)}, ${entry ? 'recorded' : 'not recorded'}${isTreatmentDay ? ', treatment day' : ''}`;
}

export function WeekDayStrip({ days, selectedDate, onPress }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const { width } = useWindowDimensions();
  const today = useCurrentDate();
  const fitsOneRow = !isLargeText && width - 2 * SPACING.md >= SINGLE_ROW_WIDTH;

  return (
    <View
      role={selectedDate ? 'radiogroup' : 'group'}
      aria-label="Days"
      style={fitsOneRow ? styles.singleRow : styles.wrappedRows}
    >
      {days.map((day) => (
        <Touchable
          key={day.date}
          role={selectedDate ? 'radio' : 'button'}
          label={describeDay(day, today)}
          isChecked={selectedDate ? day.date === selectedDate : undefined}
          onPress={() => onPress(day.date)}
          style={fitsOneRow ? styles.singleRowDay : styles.wrappedDay}
        >
          <WeekDayTile day={day} isSelected={day.date === selectedDate} />
        </Touchable>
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
