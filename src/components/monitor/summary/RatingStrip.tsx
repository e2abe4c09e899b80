import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { formatDayOfMonth } from '@/lib/dates/dateFormat';
import { describeDailyRatings } from '@/lib/monitor/descriptions';
import type { ItemKey } from '@/lib/monitor/items';
import type { MonitorDay } from '@/lib/monitor/period';
import { getDayRating } from '@/lib/monitor/statistics';
import { useCurrentDate } from '@/store/hooks';

import { RatingCell } from '../RatingCell';
import { TreatmentMarker } from '../TreatmentMarker';

type Props = { days: MonitorDay[]; itemKey: ItemKey };

const COLUMN_COUNT_RANGE = { min: 7, max: 14 };
const MIN_COLUMN_WIDTH = 20;
/** Under 100, so that rounding cannot wrap the last column. */
const ROW_WIDTH_PERCENT = 99.9;

export function RatingStrip({ days, itemKey }: Props): ReactNode {
  const { fontScale } = useDisplay();
  const today = useCurrentDate();
  const rowCount = Math.ceil(days.length / COLUMN_COUNT_RANGE.max);
  const columnCount = Math.max(COLUMN_COUNT_RANGE.min, Math.ceil(days.length / rowCount));
  const columnStyle = {
    width: `${ROW_WIDTH_PERCENT / columnCount}%`,
    minWidth: MIN_COLUMN_WIDTH * fontScale,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={describeDailyRatings(days, itemKey, today)}
      style={styles.strip}
    >
      {days.map((day) => (
        <View key={day.date} style={[styles.column, columnStyle]}>
          <RatingCell rating={getDayRating(day, itemKey)} style={styles.cell} />
          <AppText variant="caption" color="textSecondary">
            {formatDayOfMonth(day.date)}
          </AppText>
          {day.isTreatmentDay && <TreatmentMarker />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  column: { alignItems: 'center', paddingHorizontal: 1.5 },
  cell: { alignSelf: 'stretch' },
});
