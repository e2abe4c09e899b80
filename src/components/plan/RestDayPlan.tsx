import type { ReactNode } from 'react';

import { Landscape } from '@/components/artwork/Landscape';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { REST_DAY_MESSAGE } from '@/lib/plan/labels';
import { isStartedItem } from '@/lib/plan/planItems';
import type { Plan } from '@/lib/plan/schema';

import { StartableItemRow } from './StartableItemRow';

type Props = { plan: Plan };

export function RestDayPlan({ plan }: Props): ReactNode {
  const startedItems = plan.items.filter(isStartedItem);
  useAnnouncement(REST_DAY_MESSAGE);

  return (
    <>
      <IllustratedCard
        artwork={<Landscape period="night" />}
        title={REST_DAY_MESSAGE}
        description="Nothing here needs doing."
      />
      {startedItems.length > 0 && (
        <>
          <SectionHeading>Earlier today</SectionHeading>
          <JoinedRows>
            {startedItems.map((item) => (
              <StartableItemRow key={item.id} item={item} date={plan.date} />
            ))}
          </JoinedRows>
        </>
      )}
    </>
  );
}
