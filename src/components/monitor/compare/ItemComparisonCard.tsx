import { memo, type ReactNode } from 'react';

import { CardHeading } from '@/components/ui/CardHeading';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { ColorTone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatCalendarRange } from '@/lib/dates/dateFormat';
import { formatAverage, formatDayFraction } from '@/lib/monitor/descriptions';
import type { ItemKey, Rating } from '@/lib/monitor/items';
import { ITEM_LABELS } from '@/lib/monitor/labels';
import type { MonitorPeriod } from '@/lib/monitor/period';
import { calculateItemStatistics } from '@/lib/monitor/statistics';
import { useCurrentDate } from '@/store/hooks';

import { StatisticTile } from './StatisticTile';
import { LegendRow } from '../chart/LegendRow';
import { PeriodCharts } from '../chart/PeriodCharts';

type Props = {
  itemKey: ItemKey;
  baselineRating: Rating;
  /** Null compares `periodB` with the baseline. */
  periodA: MonitorPeriod | null;
  periodB: MonitorPeriod;
};

export const ItemComparisonCard = memo(function ItemComparisonCard({
  itemKey,
  baselineRating,
  periodA,
  periodB,
}: Props): ReactNode {
  const today = useCurrentDate();

  function renderAverage(label: string, { days }: MonitorPeriod, tone: ColorTone): ReactNode {
    const { average, ratedDayCount } = calculateItemStatistics(days, itemKey);
    return (
      <StatisticTile
        label={label}
        value={formatAverage(average)}
        detail={formatDayFraction(ratedDayCount, days)}
        tone={tone}
      />
    );
  }

  return (
    <SurfaceCard testID={`${itemKey}-comparison`} style={{ marginTop: SPACING.md }}>
      <CardHeading>{ITEM_LABELS[itemKey]}</CardHeading>
      <EqualColumns>
        {periodA ? (
          renderAverage('Average A', periodA, 'mind')
        ) : (
          <StatisticTile label="Baseline" value={String(baselineRating)} tone="mind" />
        )}
        {renderAverage(periodA ? 'Average B' : 'Average', periodB, 'monitor')}
      </EqualColumns>
      {periodA && (
        <>
          <LegendRow symbol="rangeA" label={`A: ${formatCalendarRange(periodA.range, today)}`} />
          <PeriodCharts days={periodA.days} itemKey={itemKey} tone="mind" />
          <LegendRow symbol="rangeB" label={`B: ${formatCalendarRange(periodB.range, today)}`} />
        </>
      )}
      <PeriodCharts
        days={periodB.days}
        itemKey={itemKey}
        tone="monitor"
        baselineRating={periodA ? undefined : baselineRating}
      />
    </SurfaceCard>
  );
});
