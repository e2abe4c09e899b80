import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { formatBaselineDates, formatPeriodHeader } from '@/lib/monitor/descriptions';
import type { MonitorPeriod } from '@/lib/monitor/period';
import type { MonitorBaseline } from '@/lib/monitor/schema';
import { useCurrentDate } from '@/store/hooks';

import { DayMarkLegend } from '../chart/DayMarkLegend';
import { LegendRow } from '../chart/LegendRow';

type Props = { baseline: MonitorBaseline; periodA: MonitorPeriod | null; periodB: MonitorPeriod };

export function ComparisonLegend({ baseline, periodA, periodB }: Props): ReactNode {
  const today = useCurrentDate();
  const labelA = periodA
    ? formatPeriodHeader(periodA, today)
    : `Baseline, ${formatBaselineDates(baseline, today)}`;
  const labelB = formatPeriodHeader(periodB, today);
  useAnnouncement(`Showing ${labelA} and ${labelB}`);

  return (
    <View style={{ gap: SPACING.xs }}>
      <LegendRow symbol={periodA ? 'rangeA' : 'baseline'} label={labelA} />
      <LegendRow symbol="rangeB" label={labelB} />
      <DayMarkLegend days={[...(periodA?.days ?? []), ...periodB.days]} />
      <AppText variant="caption" color="textSecondary">
        0 is none. 4 is strongest or hardest.
      </AppText>
      {periodB.recordedDayCount === 0 && (
        <AppText variant="secondary">
          No entries in this range yet. Averages appear once two days are logged.
        </AppText>
      )}
    </View>
  );
}
