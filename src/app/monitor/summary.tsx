import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { RangeSelector } from '@/components/monitor/range/RangeSelector';
import { useRangeSelection } from '@/components/monitor/range/useRangeSelection';
import { renderSummaryRows } from '@/components/monitor/summary/renderSummaryRows';
import { SummaryActions } from '@/components/monitor/summary/SummaryActions';
import { useMonitorPeriod } from '@/components/monitor/useMonitorPeriod';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { SPACING } from '@/constants/layout';
import { getTrailingRange } from '@/lib/dates/dateRange';
import { buildAppointmentSummary } from '@/lib/monitor/summary';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

export default function SummaryRoute(): ReactNode {
  const today = useCurrentDate();
  const baseline = useMonitorStore((state) => state.baseline);
  const questions = useMonitorStore((state) => state.questions);
  const selection = useRangeSelection('last7Days', getTrailingRange(today, 28));
  const period = useMonitorPeriod(selection.range);
  const { errorMessage } = selection;

  const summary = useMemo(
    () =>
      baseline && !errorMessage
        ? buildAppointmentSummary({ period, baseline, questions, today })
        : null,
    [period, baseline, questions, today, errorMessage],
  );
  const rows = useMemo(() => (summary ? renderSummaryRows(summary) : []), [summary]);

  if (!baseline) {
    return <Redirect href="/monitor" />;
  }
  return (
    <ListScreenLayout
      eventName="screen_summary"
      header={<StackHeader title="Appointment summary" />}
      footer={summary && <SummaryActions summary={summary} />}
      data={rows}
      filterKey={JSON.stringify(period.range)}
      batchSize={3}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => item}
    >
      <StorageNotice />
      <View style={{ marginBottom: SPACING.sm }}>
        <RangeSelector label="Date range" selection={selection} />
      </View>
    </ListScreenLayout>
  );
}
