import type { ReactNode } from 'react';

import { HintText } from '@/components/ui/HintText';
import type { HistoryItem } from '@/lib/history/historyItems';
import { formatBaselineDates } from '@/lib/monitor/descriptions';

import { CheckInDetails } from './CheckInDetails';
import { PlanDetails } from './PlanDetails';
import { RatingDetails } from './RatingDetails';
import { ReflectionDetails } from './ReflectionDetails';
import { SessionDetails } from './SessionDetails';

type Props = { item: HistoryItem };

export function HistoryItemDetails({ item: { type, record } }: Props): ReactNode {
  switch (type) {
    case 'checkIn':
      return <CheckInDetails checkIn={record} />;
    case 'plan':
      return <PlanDetails plan={record} />;
    case 'session':
      return <SessionDetails session={record} />;
    case 'reflection':
      return <ReflectionDetails reflection={record} />;
    case 'baseline':
      return (
        <>
          <HintText
            icon="calendar-clear-outline"
            text={`Recorded ${formatBaselineDates(record, null)}`}
          />
          <RatingDetails record={record} />
        </>
      );
    case 'monitorEntry':
      return <RatingDetails record={record} />;
  }
}
