import type { ReactNode } from 'react';

import { PlanItemRow } from '@/components/plan/PlanItemRow';
import { HintText } from '@/components/ui/HintText';
import { JoinedRows } from '@/components/ui/JoinedRows';
import type { Plan } from '@/lib/plan/schema';

type Props = { plan: Plan };

export function PlanDetails({ plan: { isRestDay, items } }: Props): ReactNode {
  return (
    <>
      {isRestDay && <HintText icon="moon-outline" text="Marked as a rest day" />}
      {items.length === 0 ? (
        <HintText icon="list-outline" text="This plan has no activities" />
      ) : (
        <JoinedRows>
          {items.map((item) => (
            <PlanItemRow key={item.id} item={item} />
          ))}
        </JoinedRows>
      )}
    </>
  );
}
