import type { ReactNode } from 'react';

import { CardListRow } from '@/components/ui/CardListRow';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { formatClockTime } from '@/lib/dates/dateFormat';
import { formatSessionMinutes, SESSION_OUTCOME_LABELS } from '@/lib/timer/labels';
import type { ActivitySession } from '@/lib/timer/schema';

type Props = { session: ActivitySession };

export function SessionDetails({ session }: Props): ReactNode {
  return (
    <JoinedRows>
      <CardListRow
        title="How it ended"
        subtitle={SESSION_OUTCOME_LABELS[session.outcome]}
        badge={{ icon: 'flag-outline' }}
      />
      <CardListRow
        title="Time spent"
        subtitle={formatSessionMinutes(session)}
        badge={{ icon: 'hourglass-outline' }}
      />
      <CardListRow
        title="Started"
        subtitle={formatClockTime(session.startedAt)}
        badge={{ icon: 'time-outline' }}
      />
    </JoinedRows>
  );
}
