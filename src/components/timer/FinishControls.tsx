import { useState, type ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { getDefaultSessionMinutes, getElapsedMs, hasTimerOverrun } from '@/lib/timer/activityTimer';
import type { ActivityTimer, SessionOutcome, SessionResult } from '@/lib/timer/schema';
import { useServices, useSnackbarStore, useTimerStore } from '@/store/hooks';

import { SessionMinutesSheet, type FinishRequest } from './SessionMinutesSheet';

type Props = { timer: ActivityTimer };

const OUTCOME_MESSAGES: Record<SessionOutcome, string> = {
  done: 'Noted. Take your time.',
  partial: 'Noted. Take your time.',
  stopped: 'Stopped. Rest for as long as you like.',
};

export function FinishControls({ timer }: Props): ReactNode {
  const { clock, haptics } = useServices();
  const finishTimer = useTimerStore((state) => state.finishTimer);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();
  const [request, setRequest] = useState<FinishRequest | null>(null);

  async function saveSession(result: SessionResult): Promise<void> {
    if (await attemptSave(() => finishTimer(result))) {
      setRequest(null);
      haptics.playSelection();
      showMessage({ text: OUTCOME_MESSAGES[result.outcome] });
    }
  }

  async function requestFinish(outcome: SessionOutcome): Promise<void> {
    const elapsedMs = getElapsedMs(timer, clock.getNow());
    if (outcome === 'partial' || hasTimerOverrun(timer, elapsedMs)) {
      setRequest({ outcome, elapsedMs });
    } else {
      await saveSession({
        outcome,
        minutesDone: getDefaultSessionMinutes(timer, elapsedMs, outcome),
      });
    }
  }

  return (
    <>
      <ActionButton label="Done" icon="checkmark" onPress={() => requestFinish('done')} />
      <EqualColumns>
        <ActionButton
          label="Partly done"
          variant="outlined"
          onPress={() => requestFinish('partial')}
        />
        <ActionButton label="Stop" variant="outlined" onPress={() => requestFinish('stopped')} />
      </EqualColumns>
      {request && (
        <SessionMinutesSheet
          timer={timer}
          request={request}
          onSave={saveSession}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
