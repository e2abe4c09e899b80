import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { formatShortDate } from '@/lib/dates/dateFormat';
import { formatBaselineDates } from '@/lib/monitor/descriptions';
import type { MonitorBaseline } from '@/lib/monitor/schema';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

import { CareTeamHint } from './CareTeamHint';
import { EntryDraftCards } from './EntryDraftCards';
import { LatestEntryCard } from './LatestEntryCard';
import { QuestionList } from './QuestionList';
import { RecentWeekCard } from './RecentWeekCard';
import { ReportLinks } from './ReportLinks';

type Props = { baseline: MonitorBaseline };

export function MonitorOverview({ baseline }: Props): ReactNode {
  const today = useCurrentDate();
  const treatmentDates = useMonitorStore((state) => state.treatmentDates);
  const latestTreatmentDate = [...treatmentDates].sort().at(-1);

  return (
    <>
      <RecentWeekCard />
      <CareTeamHint />
      <EntryDraftCards />
      <ReportLinks />
      <LatestEntryCard />
      <JoinedRows>
        <LinkRow
          title="Your baseline"
          subtitle={`Recorded ${formatBaselineDates(baseline, today)}`}
          badge={{ icon: 'flag-outline', tone: 'mind' }}
          onPress={() => router.navigate('/monitor/baseline')}
        />
        <LinkRow
          title="Treatment days"
          subtitle={
            latestTreatmentDate
              ? `Latest ${formatShortDate(latestTreatmentDate, today)}`
              : 'Optional. See a whole cycle at once.'
          }
          badge={{ icon: 'calendar-clear-outline', tone: 'primary' }}
          onPress={() => router.navigate('/monitor/treatment-days')}
        />
      </JoinedRows>
      <QuestionList />
    </>
  );
}
