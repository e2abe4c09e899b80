import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Landscape } from '@/components/artwork/Landscape';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActivePlan } from '@/components/plan/ActivePlan';
import { PlanFooter } from '@/components/plan/PlanFooter';
import { RestDayPlan } from '@/components/plan/RestDayPlan';
import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { NO_PLAN_MESSAGE } from '@/lib/plan/labels';
import { useTodayPlan } from '@/store/hooks';

export default function PlanRoute(): ReactNode {
  const plan = useTodayPlan();

  function renderContent(): ReactNode {
    if (!plan) {
      return (
        <IllustratedCard
          artwork={<Landscape period="morning" />}
          title="A new day"
          description={NO_PLAN_MESSAGE}
        >
          <ActionButton label="Check in" onPress={() => router.navigate('/check-in')} />
        </IllustratedCard>
      );
    }
    return plan.isRestDay ? <RestDayPlan plan={plan} /> : <ActivePlan plan={plan} />;
  }

  return (
    <ScreenLayout
      eventName="screen_plan"
      header={<StackHeader title="Your plan" />}
      footer={plan && <PlanFooter plan={plan} />}
      scrollKey={String(plan?.isRestDay)}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
