import type { ReactNode } from 'react';

import { EnterTransition } from '@/components/ui/EnterTransition';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { isOpenItem } from '@/lib/plan/planItems';
import type { Plan } from '@/lib/plan/schema';
import { useTodayCheckIn } from '@/store/hooks';

import { EnergySummaryCard } from './EnergySummaryCard';
import { PlanItemActions } from './PlanItemActions';
import { PlanItemRow } from './PlanItemRow';
import { ShortPlanNotice } from './ShortPlanNotice';
import { StartButton } from './StartButton';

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
              <PlanItemRow
                item={item}
                action={isOpenItem(item) && <StartButton date={plan.date} item={item} />}
              >
                <PlanItemActions plan={plan} item={item} />
              </PlanItemRow>
            </EnterTransition>
          ))}
        </JoinedRows>
      )}
      {checkIn && <ShortPlanNotice plan={plan} checkIn={checkIn} />}
    </>
  );
}
