import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ContentRow } from '@/components/ui/ContentRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getTrailingRange } from '@/lib/dates/dateRange';
import { formatPeriodHeader } from '@/lib/monitor/descriptions';
import { useCurrentDate } from '@/store/hooks';

import { openEntryForm } from '../openEntryForm';
import { useMonitorPeriod } from '../useMonitorPeriod';
import { WeekDayStrip } from '../WeekDayStrip';

export function RecentWeekCard(): ReactNode {
  const today = useCurrentDate();
  const period = useMonitorPeriod(getTrailingRange(today, 7));
  const hasEntryToday = period.days.at(-1)?.entry !== undefined;

  return (
    <SurfaceCard>
      <ContentRow title="Last 7 days" subtitle={formatPeriodHeader(period, today)} isHeading />
      <WeekDayStrip days={period.days} onPress={openEntryForm} />
      <ActionButton
        label={hasEntryToday ? 'Edit today' : 'Log today'}
        variant={hasEntryToday ? 'tonal' : 'filled'}
        onPress={() => openEntryForm(today)}
      />
    </SurfaceCard>
  );
}
