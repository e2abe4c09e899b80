import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardListRow } from '@/components/ui/CardListRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getActivityTitle } from '@/lib/activity/labels';
import { useActivity, useTimerStore } from '@/store/hooks';

/** Links to a running or paused timer. Renders nothing without one. */
export function OpenTimerCard(): ReactNode {
  const timer = useTimerStore((state) => state.timer);
  const activity = useActivity(timer?.activityId);

  if (!timer) {
    return null;
  }
  return (
    <SurfaceCard background="primaryContainer" isFullBleed>
      <CardListRow
        title={timer.runningSince === null ? 'Timer paused' : 'Timer running'}
        subtitle={getActivityTitle(activity)}
        trailing={
          <ActionButton label="Back to timer" isCompact onPress={() => router.navigate('/timer')} />
        }
      />
    </SurfaceCard>
  );
}
