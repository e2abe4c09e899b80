import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { findOpenItem } from '@/lib/plan/planItems';
import { usePlanStore, useSnackbarStore, useTodayPlan } from '@/store/hooks';

type Props = { activityId: string };

export function AddToTodayButton({ activityId }: Props): ReactNode {
  const plan = useTodayPlan();
  const addActivity = usePlanStore((state) => state.addActivity);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();

  async function addToToday(): Promise<void> {
    if (!plan) {
      router.navigate({ pathname: '/check-in', params: { activityId } });
    } else if (await attemptSave(() => addActivity(plan.date, activityId))) {
      showMessage({
        text: findOpenItem(plan, activityId) ? "Already in today's plan" : "Added to today's plan",
        action: { label: 'Open plan', onPress: () => router.navigate('/plan') },
      });
    }
  }

  return <ActionButton label="Add to today" icon="add" onPress={addToToday} />;
}
