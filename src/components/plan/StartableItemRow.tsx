import type { ReactNode } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { isOpenItem } from '@/lib/plan/planItems';
import type { PlanItem } from '@/lib/plan/schema';

import { PlanItemRow } from './PlanItemRow';
import { StartButton } from './StartButton';

type Props = { date: CalendarDate; item: PlanItem; children?: ReactNode };

/** A `PlanItemRow` with a Start button while `item` is open. */
export function StartableItemRow({ date, item, children }: Props): ReactNode {
  return (
    <PlanItemRow item={item} action={isOpenItem(item) && <StartButton date={date} item={item} />}>
      {children}
    </PlanItemRow>
  );
}
