import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { formatCalendarRange, formatDayOfMonth, formatShortDate } from '@/lib/dates/dateFormat';
import { getRangeOfDays, type MonitorDay } from '@/lib/monitor/period';
import { useCurrentDate } from '@/store/hooks';

import { getDayWidth, PLOT_INSETS } from './chartGeometry';

type Props = { days: MonitorDay[]; width: number };

const MIN_LABELLED_DAY_WIDTH = 20;

/** A chart's dates as text that follows the system font size, which SVG text does not. */
export function DateAxis({ days, width }: Props): ReactNode {
  const { fontScale, isLargeText } = useDisplay();
  const today = useCurrentDate();
  const range = getRangeOfDays(days);
  const hasDayLabels = getDayWidth(width, days.length) >= MIN_LABELLED_DAY_WIDTH * fontScale;

  function listLabels(): string[] {
    if (hasDayLabels) {
      return days.map((day) => formatDayOfMonth(day.date));
    }
    return isLargeText
      ? [formatCalendarRange(range, today)]
      : [formatShortDate(range.start, today), formatShortDate(range.end, today)];
  }

  return (
    <View aria-hidden style={styles.axis}>
      {listLabels().map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          style={hasDayLabels && styles.dayLabel}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: PLOT_INSETS.left,
    paddingRight: PLOT_INSETS.right,
  },
  dayLabel: { flex: 1, textAlign: 'center' },
});
