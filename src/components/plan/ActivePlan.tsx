import type { ReactNode } from 'react';

import { EnterTransition } from '@/components/ui/EnterTransition';
import { JoinedRows } from '@/components/ui/JoinedRows';
import type { Plan } from '@/lib/plan/schema';
import { useTodayCheckIn } from '@/store/hooks';

import { EnergySummaryCard } from './EnergySummaryCard';
import { PlanItemActions } from './PlanItemActions';
import { ShortPlanNotice } from './ShortPlanNotice';
import { StartableItemRow } from './StartableItemRow';

type Props = { plan: Plan };

export function ActivePlan({ plan }: Props): ReactNode {
  const checkIn = useTodayCheckIn();

  return (
    <>
      {checkIn && <EnergySummaryCard energy={checkIn.energy} />}
      {plan.items.length > 0 && (
        <JoinedRows>
          {plan.items.map((item) => (
            <EnterTransition key={item.id} effect="fade">
              <StartableItemRow item={item} date={plan.date}>
                <PlanItemActions plan={plan} item={item} />
              </StartableItemRow>
            </EnterTransition>
          ))}
        </JoinedRows>
      )}
      {checkIn && <ShortPlanNotice plan={plan} checkIn={checkIn} />}
    </>
  );
}
