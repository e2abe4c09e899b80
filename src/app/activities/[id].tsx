import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ActivityOverviewCard } from '@/components/activity/ActivityOverviewCard';
import { AddToTodayButton } from '@/components/activity/AddToTodayButton';
import { ManageActivityButtons } from '@/components/activity/ManageActivityButtons';
import { StepList } from '@/components/activity/StepList';
import { useLastPresentValue } from '@/components/hooks/useLastPresentValue';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { CardHeading } from '@/components/ui/CardHeading';
import { HintText } from '@/components/ui/HintText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useActivity, useAppSettingsStore } from '@/store/hooks';

export default function ActivityDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useLastPresentValue(useActivity(id));
  const isHidden = useAppSettingsStore((state) => state.settings.hiddenActivityIds.includes(id));

  if (!activity) {
    return <MissingRecordScreen title="Activity" />;
  }
  return (
    <ScreenLayout
      eventName="screen_activity_detail"
      header={<StackHeader title="Activity" />}
      footer={
        <>
          <AddToTodayButton activityId={id} />
          <ManageActivityButtons activity={activity} isHidden={isHidden} />
        </>
      }
    >
      <ActivityOverviewCard activity={activity} isHidden={isHidden} />
      {activity.steps.length > 0 && (
        <SurfaceCard>
          <CardHeading>Steps</CardHeading>
          <StepList activity={activity} />
        </SurfaceCard>
      )}
      <HintText icon="hand-left-outline" text="Stop if it hurts or you feel unwell." />
    </ScreenLayout>
  );
}
