import type { ReactNode } from 'react';

import { Landscape } from '@/components/artwork/Landscape';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isOpenItem, isStartedItem } from '@/lib/plan/planItems';
import type { Plan } from '@/lib/plan/schema';

import { PlanItemRow } from './PlanItemRow';
import { StartButton } from './StartButton';

type Props = { plan: Plan };

const TITLE = 'Today is a rest day';

export function RestDayPlan({ plan }: Props): ReactNode {
  const startedItems = plan.items.filter(isStartedItem);
  useAnnouncement(TITLE);

  return (
    <>
      <IllustratedCard
        artwork={<Landscape period="night" />}
        title={TITLE}
        description="Nothing here needs doing."
      />
      {startedItems.length > 0 && (
        <>
          <SectionHeading>Earlier today</SectionHeading>
          <JoinedRows>
            {startedItems.map((item) => (
              <PlanItemRow
                key={item.id}
                item={item}
                action={isOpenItem(item) && <StartButton date={plan.date} item={item} />}
              />
            ))}
          </JoinedRows>
        </>
      )}
    </>
  );
}
