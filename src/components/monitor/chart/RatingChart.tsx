import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorTone } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { describeDailyRatings } from '@/lib/monitor/descriptions';
import type { ItemKey, Rating } from '@/lib/monitor/items';
import type { MonitorDay } from '@/lib/monitor/period';
import { getDayRating } from '@/lib/monitor/statistics';
import { useCurrentDate } from '@/store/hooks';

import { CHART_HEIGHT, getDayWidth, MIN_WIDE_DAY_WIDTH, Y_AXIS_LABEL_WIDTH } from './chartGeometry';
import { DateAxis } from './DateAxis';
import { DayMarks } from './DayMarks';

export type RatingChartProps = {
  days: MonitorDay[];
  itemKey: ItemKey;
  tone: ColorTone;
  /** Drawn as a dashed reference line. */
  baselineRating?: Rating;
  width: number;
};

export function RatingChart({
  days,
  itemKey,
  tone,
  baselineRating,
  width,
}: RatingChartProps): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const today = useCurrentDate();
  const isWide = getDayWidth(width, days.length) >= MIN_WIDE_DAY_WIDTH;
  const ratings = days.map((day) => getDayRating(day, itemKey));
  // An empty half day at each end centres every day in its own column.
  const points = [
    { position: -0.5, rating: null },
    ...ratings.map((rating, position) => ({ position, rating })),
    { position: days.length - 0.5, rating: null },
  ];

  /** A dense chart keeps only the dots that no line segment reaches. */
  function renderDot({ x, y, dataIndex }: { x: number; y: number; dataIndex: number }): ReactNode {
    const isIsolated =
      points[dataIndex - 1]?.rating === null && points[dataIndex + 1]?.rating === null;
    return (
      (isWide || isIsolated) && (
        <Circle testID={`${itemKey}-dot`} cx={x} cy={y} r={isWide ? 4 : 2} fill={colors[tone]} />
      )
    );
  }

  return (
    <View style={{ width }}>
      <DayMarks days={days} itemKey={itemKey} width={width} />
      <LineChart
        data={points}
        xKey="position"
        series={[{ yKey: 'rating', color: colors[tone], strokeWidth: isWide ? 2.5 : 1.5 }]}
        yDomain={[0, 4]}
        width={width}
        height={CHART_HEIGHT}
        yAxisLabelWidth={Y_AXIS_LABEL_WIDTH}
        labelStrategy="hide"
        decimation={false}
        showHorizontalGridLines
        renderDot={renderDot}
        referenceLines={
          baselineRating === undefined
            ? []
            : [
                {
                  y: baselineRating,
                  color: colors.mind,
                  opacity: 1,
                  strokeWidth: 1.5,
                  strokeDasharray: [6, 5],
                },
              ]
        }
        accessibilityLabel={describeDailyRatings(days, itemKey, today)}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.outline,
          mutedText: colors.textSecondary,
          typography: { fontFamily: FONT_FAMILIES.semiBold, axisLabelSize: isLargeText ? 20 : 13 },
        }}
      />
      <DateAxis days={days} width={width} />
    </View>
  );
}
