import type { ActivitySession, SessionOutcome } from './schema';

export const SESSION_OUTCOME_LABELS: Record<SessionOutcome, string> = {
  done: 'Done',
  partial: 'Partly done',
  stopped: 'Stopped',
};

export function formatSessionMinutes({ minutesDone }: ActivitySession): string {
  return minutesDone === 0 ? 'Under a minute' : `${minutesDone} min`;
}
