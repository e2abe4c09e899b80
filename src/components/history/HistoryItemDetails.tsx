import type { ReactNode } from 'react';

import { EnergyBattery } from '@/components/checkIn/EnergyBattery';
import { RatingReadout } from '@/components/monitor/RatingReadout';
import { PlanItemRow } from '@/components/plan/PlanItemRow';
import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { CardListRow } from '@/components/ui/CardListRow';
import { HintText } from '@/components/ui/HintText';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { formatClockTime } from '@/lib/dates/dateFormat';
import type { HistoryItem } from '@/lib/history/historyItems';
import { formatBaselineDates } from '@/lib/monitor/descriptions';
import { ITEM_GROUPS } from '@/lib/monitor/labels';
import type { RatingFormValues } from '@/lib/monitor/schema';
import {
  CLARITY_LABELS,
  ENERGY_LABELS,
  SLEEP_LABELS,
  SYMPTOM_LOAD_LABELS,
} from '@/lib/plan/labels';
import type { CheckInScore, DailyCheckIn, Plan } from '@/lib/plan/schema';
import type { Reflection } from '@/lib/reflection/schema';
import { formatSessionMinutes, SESSION_OUTCOME_LABELS } from '@/lib/timer/labels';
import type { ActivitySession } from '@/lib/timer/schema';

type Props = { item: HistoryItem };

const NOT_ANSWERED = 'Not answered';

function formatScore(score: CheckInScore | null, labels: Record<CheckInScore, string>): string {
  return score === null ? NOT_ANSWERED : `${labels[score]} · ${score} of 5`;
}

function renderCheckIn({
  energy,
  sleep,
  clarity,
  symptomLoad,
  createdAt,
}: DailyCheckIn): ReactNode {
  return (
    <>
      <JoinedRows>
        <CardListRow
          title="Energy"
          subtitle={formatScore(energy, ENERGY_LABELS)}
          badge={{ icon: 'flash-outline' }}
          trailing={<EnergyBattery energy={energy} />}
        />
        <CardListRow
          title="Sleep quality"
          subtitle={formatScore(sleep, SLEEP_LABELS)}
          badge={{ icon: 'moon-outline' }}
        />
        <CardListRow
          title="Mental clarity"
          subtitle={formatScore(clarity, CLARITY_LABELS)}
          badge={{ icon: 'cloud-outline' }}
        />
        <CardListRow
          title="Symptoms overall"
          subtitle={symptomLoad ? SYMPTOM_LOAD_LABELS[symptomLoad] : NOT_ANSWERED}
          badge={{ icon: 'body-outline' }}
        />
      </JoinedRows>
      <HintText icon="time-outline" text={`Checked in at ${formatClockTime(createdAt)}`} />
    </>
  );
}

function renderPlan({ isRestDay, items }: Plan): ReactNode {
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

function renderSession(session: ActivitySession): ReactNode {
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

function renderTextCard(title: string, text: string): ReactNode {
  return (
    text.trim() !== '' && (
      <SurfaceCard>
        <CardHeading>{title}</CardHeading>
        <AppText selectable>{text}</AppText>
      </SurfaceCard>
    )
  );
}

function renderReflection({ text, createdAt }: Reflection): ReactNode {
  return (
    <>
      {renderTextCard('What you wrote', text)}
      <HintText
        icon="lock-closed-outline"
        text={`Saved at ${formatClockTime(createdAt)}. Private, and never part of your summary.`}
      />
    </>
  );
}

function renderRatings({ ratings, notes }: RatingFormValues): ReactNode {
  return (
    <>
      {ITEM_GROUPS.map(({ title, itemKeys }) => (
        <SurfaceCard key={title}>
          <CardHeading>{title}</CardHeading>
          <RatingReadout itemKeys={itemKeys} ratings={ratings} />
        </SurfaceCard>
      ))}
      {renderTextCard('Notes', notes)}
    </>
  );
}

export function HistoryItemDetails({ item: { type, record } }: Props): ReactNode {
  switch (type) {
    case 'checkIn':
      return renderCheckIn(record);
    case 'plan':
      return renderPlan(record);
    case 'session':
      return renderSession(record);
    case 'reflection':
      return renderReflection(record);
    case 'baseline':
      return (
        <>
          <HintText
            icon="calendar-clear-outline"
            text={`Recorded ${formatBaselineDates(record, null)}`}
          />
          {renderRatings(record)}
        </>
      );
    case 'monitorEntry':
      return renderRatings(record);
  }
}
