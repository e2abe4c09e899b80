import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { StepList } from '@/components/activity/StepList';
import { useLastPresentValue } from '@/components/hooks/useLastPresentValue';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { FinishControls } from '@/components/timer/FinishControls';
import { StopReminder } from '@/components/timer/StopReminder';
import { TimerCard } from '@/components/timer/TimerCard';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getActivityTitle } from '@/lib/activity/labels';
import { useActivity, useTimerStore } from '@/store/hooks';

export default function TimerRoute(): ReactNode {
  const storedTimer = useTimerStore((state) => state.timer);
  const timer = useLastPresentValue(storedTimer);
  const activity = useActivity(timer?.activityId);

  useFocusEffect(
    useCallback(() => {
      if (!storedTimer) {
        router.dismissTo('/plan');
      }
    }, [storedTimer]),
  );

  if (!timer) {
    return null;
  }
  return (
    <ScreenLayout
      eventName="screen_timer"
      header={<StackHeader title={getActivityTitle(activity)} action={<SafetyButton />} />}
      footer={
        <>
          <StopReminder />
          <FinishControls timer={timer} />
        </>
      }
    >
      <TimerCard timer={timer} activity={activity} />
      {activity && activity.steps.length > 0 && (
        <SurfaceCard>
          <StepList activity={activity} />
        </SurfaceCard>
      )}
    </ScreenLayout>
  );
}
