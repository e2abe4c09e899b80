import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { formatAverage, formatDayFraction, formatHighestRating } from '@/lib/monitor/descriptions';
import type { ItemKey } from '@/lib/monitor/items';
import { ITEM_LABELS } from '@/lib/monitor/labels';
import type { AppointmentSummary } from '@/lib/monitor/summary';

import { RatingStrip } from './RatingStrip';
import { PeriodCharts } from '../chart/PeriodCharts';

type Props = { summary: AppointmentSummary; itemKey: ItemKey };

/** Longer periods are charted, because a cell per day would take more than three rows. */
const MAX_STRIP_DAY_COUNT = 42;

export function SummaryItemSection({ summary, itemKey }: Props): ReactNode {
  const { days } = summary.period;
  const { baselineRating, average, ratedDayCount, highest } = summary.items[itemKey];

  return (
    <View testID={`${itemKey}-summary`} style={styles.section}>
      <View accessible>
        <View style={styles.titleRow}>
          <AppText variant="bodyBold">{ITEM_LABELS[itemKey]}</AppText>
          <AppText
            variant="secondaryBold"
            color={average === null ? 'textSecondary' : 'textPrimary'}
          >
            {`${average === null ? '' : 'Average '}${formatAverage(average)}`}
          </AppText>
        </View>
        <AppText
          variant="secondary"
          color="textSecondary"
        >{`Baseline ${baselineRating} · Rated on ${formatDayFraction(ratedDayCount, days)}`}</AppText>
        {highest && (
          <AppText
            variant="secondary"
            color="textSecondary"
          >{`Highest ${formatHighestRating(highest, summary.referenceDate)}`}</AppText>
        )}
      </View>
      {days.length <= MAX_STRIP_DAY_COUNT ? (
        <RatingStrip days={days} itemKey={itemKey} />
      ) : (
        <PeriodCharts days={days} itemKey={itemKey} tone="monitor" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
