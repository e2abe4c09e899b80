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
  const markWidth = Math.min(MAX_MARK_WIDTH, dayWidth * 0.8);

  function listDayCenters(isMarked: (day: MonitorDay) => boolean): number[] {
    return days.flatMap((day, index) =>
      isMarked(day) ? PLOT_INSETS.left + (index + 0.5) * dayWidth : [],
    );
  }

  const missingCenters = listDayCenters((day) => getDayRating(day, itemKey) === null);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={CHART_HEIGHT}>
        {dayWidth < MIN_WIDE_DAY_WIDTH ? (
          <Path
            d={missingCenters.map((x) => `M${x} ${MARK_TOP}v${MARK_HEIGHT}`).join('')}
            stroke={colors.outline}
            strokeOpacity={0.7}
            strokeWidth={markWidth}
          />
        ) : (
          missingCenters.map((x) => (
            <Rect
              key={x}
              testID={`${itemKey}-missing-day`}
              x={x - markWidth / 2}
              y={MARK_TOP}
              width={markWidth}
              height={MARK_HEIGHT}
              rx={markWidth / 4}
              fill={colors.surfaceVariant}
              stroke={colors.controlOutline}
              strokeDasharray="2 3"
            />
          ))
        )}
        {listDayCenters((day) => day.isTreatmentDay).map((x) => (
          <Path
            key={x}
            testID={`${itemKey}-treatment-day`}
            d={`M${x} 0l5 5l-5 5l-5-5z`}
            fill={colors.textPrimary}
          />
        ))}
      </Svg>
    </View>
  );
}
