import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TabHeader } from '@/components/layout/TabHeader';
import { TodayMonitorCard } from '@/components/monitor/TodayMonitorCard';
import { TodayPlanCard } from '@/components/plan/TodayPlanCard';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { OpenTimerCard } from '@/components/timer/OpenTimerCard';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { useCurrentDate, useTodayPlan } from '@/store/hooks';

export default function TodayRoute(): ReactNode {
  const today = useCurrentDate();
  const plan = useTodayPlan();

  return (
    <ScreenLayout
      eventName="screen_today"
      header={
        <TabHeader
          title="Today"
          subtitle={formatLongDate(today, today)}
          action={<SafetyButton />}
        />
      }
    >
      <StorageNotice />
      <OpenTimerCard />
      <TodayPlanCard />
      <TodayMonitorCard />
      {!plan && (
        <JoinedRows>
          <LinkRow
            title="Reflect"
            subtitle="A few private words about today"
            badge={{ icon: 'create-outline', tone: 'mind' }}
            onPress={() => router.navigate('/reflection')}
          />
        </JoinedRows>
      )}
    </ScreenLayout>
  );
}
