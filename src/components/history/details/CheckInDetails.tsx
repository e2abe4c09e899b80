import type { ReactNode } from 'react';

import { EnergyBattery } from '@/components/checkIn/EnergyBattery';
import { CardListRow } from '@/components/ui/CardListRow';
import { HintText } from '@/components/ui/HintText';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { formatClockTime } from '@/lib/dates/dateFormat';
import {
  CLARITY_LABELS,
  ENERGY_LABELS,
  SLEEP_LABELS,
  SYMPTOM_LOAD_LABELS,
} from '@/lib/plan/labels';
import type { CheckInScore, DailyCheckIn } from '@/lib/plan/schema';

type Props = { checkIn: DailyCheckIn };

const NOT_ANSWERED = 'Not answered';

function formatScore(score: CheckInScore | null, labels: Record<CheckInScore, string>): string {
  return score === null ? NOT_ANSWERED : `${labels[score]} · ${score} of 5`;
}

export function CheckInDetails({
  checkIn: { energy, sleep, clarity, symptomLoad, createdAt },
}: Props): ReactNode {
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
