import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { PlanItem } from '@/lib/plan/schema';
import { useActivity, useSnackbarStore, useTimerStore } from '@/store/hooks';

type Props = { date: CalendarDate; item: PlanItem };

function openTimer(): void {
  router.navigate('/timer');
}

export function StartButton({ date, item }: Props): ReactNode {
  const activity = useActivity(item.activityId);
  const timedItemId = useTimerStore((state) => state.timer?.planItemId);
  const startTimer = useTimerStore((state) => state.startTimer);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();
  const hasTimer = timedItemId === item.id;

  async function startItem(): Promise<void> {
    if (timedItemId && !hasTimer) {
      showMessage({
        text: 'Another timer is still open',
        action: { label: 'Open timer', onPress: openTimer },
      });
    } else if (await attemptSave(() => startTimer(date, item.id))) {
      openTimer();
    }
  }

  if (!activity) {
    return null;
  }
  const label = hasTimer ? 'Continue' : 'Start';
  return (
    <ActionButton
      label={label}
      accessibilityLabel={`${label} ${activity.title}`}
      variant="tonal"
      isCompact
      onPress={startItem}
    />
  );
}
