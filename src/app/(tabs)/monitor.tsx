import type { ReactNode } from 'react';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TabHeader } from '@/components/layout/TabHeader';
import { BaselineForm } from '@/components/monitor/form/BaselineForm';
import { CareTeamHint } from '@/components/monitor/overview/CareTeamHint';
import { MonitorOverview } from '@/components/monitor/overview/MonitorOverview';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { useMonitorStore } from '@/store/hooks';

export default function MonitorRoute(): ReactNode {
  const baseline = useMonitorStore((state) => state.baseline);
  const header = <TabHeader title="Monitor" action={<SafetyButton />} />;

  if (!baseline) {
    return (
      <BaselineForm header={header} closesOnSave={false}>
        <StorageNotice />
        <IllustratedCard
          artwork={<EmptyStateScene subject="flag" tone="monitor" />}
          title="Start with your baseline"
          description="Rate a usual day once, to compare other days with. It never changes your plan."
        >
          <CareTeamHint />
        </IllustratedCard>
      </BaselineForm>
    );
  }
  return (
    <ScreenLayout eventName="screen_monitor" header={header}>
      <StorageNotice />
      <MonitorOverview baseline={baseline} />
    </ScreenLayout>
  );
}
