import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { splitEvenly } from '@/lib/arrays';

import { RatingChart, type RatingChartProps } from './RatingChart';

type Props = Omit<RatingChartProps, 'width'>;

/** Keeps about three points per day on a phone, and a year in four charts. */
const MAX_DAYS_PER_CHART = 92;

/** One chart, or several stacked ones for a long period, across the width of a card. */
export function PeriodCharts({ days, ...chartProps }: Props): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * (SPACING.md + SPACING.sm);

  return (
    <View style={styles.charts}>
      {splitEvenly(days, MAX_DAYS_PER_CHART).map((chartDays, index) => (
        <RatingChart key={index} {...chartProps} days={chartDays} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { alignItems: 'center', gap: SPACING.sm },
});
