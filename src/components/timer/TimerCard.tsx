import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getActivityBadge } from '@/components/activity/activityIcons';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { Activity } from '@/lib/activity/schema';
import type { ActivityTimer } from '@/lib/timer/schema';
import { useServices, useTimerStore } from '@/store/hooks';

import { TimerDial } from './TimerDial';

type Props = { timer: ActivityTimer; activity: Activity | undefined };

export function TimerCard({ timer, activity }: Props): ReactNode {
  const { systemUi } = useServices();
  const pauseTimer = useTimerStore((state) => state.pauseTimer);
  const resumeTimer = useTimerStore((state) => state.resumeTimer);
  const attemptSave = useSaveAttempt();
  const isRunning = timer.runningSince !== null;

  useFocusEffect(
    useCallback(() => (isRunning ? systemUi.acquireWakeLock() : undefined), [isRunning, systemUi]),
  );

  return (
    <SurfaceCard>
      <TimerDial timer={timer} badge={getActivityBadge(activity)} />
      <ActionButton
        label={isRunning ? 'Pause' : 'Resume'}
        icon={isRunning ? 'pause' : 'play'}
        variant="tonal"
        onPress={() => attemptSave(isRunning ? pauseTimer : resumeTimer)}
        style={styles.button}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', minWidth: 180 },
});
