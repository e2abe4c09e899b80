import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ItemKey } from '@/lib/monitor/items';
import type { MonitorDay } from '@/lib/monitor/period';
import { getDayRating } from '@/lib/monitor/statistics';

import { CHART_HEIGHT, getDayWidth, MIN_WIDE_DAY_WIDTH, PLOT_INSETS } from './chartGeometry';

type Props = { days: MonitorDay[]; itemKey: ItemKey; width: number };

const MAX_MARK_WIDTH = 30;
const MARK_TOP = PLOT_INSETS.top - 4;
const MARK_HEIGHT = CHART_HEIGHT - PLOT_INSETS.bottom + 4 - MARK_TOP;

/** Drawn behind a chart: a column for each unrated day and a diamond for each treatment day. */
export function DayMarks({ days, itemKey, width }: Props): ReactNode {
  const { colors } = useDisplay();
  const dayWidth = getDayWidth(width, days.length);
  const isWide = dayWidth >= MIN_WIDE_DAY_WIDTH;
  const markWidth = isWide ? Math.min(MAX_MARK_WIDTH, dayWidth * 0.7) : dayWidth;
  const markStyle = isWide
    ? { fill: colors.surfaceVariant, stroke: colors.controlOutline, strokeDasharray: '2 3' }
    : { fill: colors.divider };
  const positionedDays = days.map((day, index) => ({
    day,
    x: PLOT_INSETS.left + (index + 0.5) * dayWidth,
  }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={CHART_HEIGHT}>
        {positionedDays
          .filter(({ day }) => getDayRating(day, itemKey) === null)
          .map(({ day, x }) => (
            <Rect
              key={day.date}
              testID={`${itemKey}-missing-day`}
              x={x - markWidth / 2}
              y={MARK_TOP}
              width={markWidth}
              height={MARK_HEIGHT}
              rx={markWidth / 4}
              {...markStyle}
            />
          ))}
        {positionedDays
          .filter(({ day }) => day.isTreatmentDay)
          .map(({ day, x }) => (
            <Path
              key={day.date}
              testID={`${itemKey}-treatment-day`}
              d={`M${x} 0l5 5l-5 5l-5-5z`}
              fill={colors.textPrimary}
            />
          ))}
      </Svg>
    </View>
  );
}
