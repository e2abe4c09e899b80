import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { Plan } from '@/lib/plan/schema';
import { usePlanStore } from '@/store/hooks';

type Props = { plan: Plan };

function openReflection(): void {
  router.navigate('/reflection');
}

export function PlanFooter({ plan }: Props): ReactNode {
  const setRestDay = usePlanStore((state) => state.setRestDay);
  const attemptSave = useSaveAttempt();

  function toggleRestDay(): Promise<boolean> {
    return attemptSave(() => setRestDay(plan.date, !plan.isRestDay));
  }

  if (plan.isRestDay) {
    return (
      <>
        <ActionButton label="Reflect" icon="create-outline" onPress={openReflection} />
        <ActionButton label="Show my plan again" variant="text" onPress={toggleRestDay} />
      </>
    );
  }
  return (
    <EqualColumns>
      <ActionButton
        label="Rest today"
        icon="moon-outline"
        variant="outlined"
        onPress={toggleRestDay}
      />
      <ActionButton
        label="Reflect"
        icon="create-outline"
        variant="outlined"
        onPress={openReflection}
      />
    </EqualColumns>
  );
}
