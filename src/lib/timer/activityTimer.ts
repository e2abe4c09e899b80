import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { formatCount } from '../text';
import type { ActivityTimer, SessionOutcome } from './schema';

const OVERRUN_THRESHOLD_MINUTES = 30;

/** Excludes paused time. An interval made negative by a clock change counts as zero. */
export function getElapsedMs(timer: ActivityTimer, now: Date): number {
  if (timer.runningSince === null) {
    return timer.accumulatedMs;
  }
  return timer.accumulatedMs + Math.max(0, now.getTime() - Date.parse(timer.runningSince));
}

export function pauseActivityTimer(timer: ActivityTimer, now: Date): ActivityTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), runningSince: null };
}

export function resumeActivityTimer(timer: ActivityTimer, now: Date): ActivityTimer {
  return { ...timer, runningSince: timer.runningSince ?? now.toISOString() };
}

export function getMaxSessionMinutes(elapsedMs: number): number {
  return Math.max(1, Math.ceil(elapsedMs / millisecondsInMinute));
}

/** True when the timer was probably left running, so `elapsedMs` is not the time spent. */
export function hasTimerOverrun(timer: ActivityTimer, elapsedMs: number): boolean {
  return elapsedMs > (timer.estimatedMinutes + OVERRUN_THRESHOLD_MINUTES) * millisecondsInMinute;
}

/** Returns the minutes to save or to prefill. Only a stopped session can have zero. */
export function getDefaultSessionMinutes(
  timer: ActivityTimer,
  elapsedMs: number,
  outcome: SessionOutcome,
): number {
  if (hasTimerOverrun(timer, elapsedMs)) {
    return timer.estimatedMinutes;
  }
  return Math.max(outcome === 'stopped' ? 0 : 1, Math.round(elapsedMs / millisecondsInMinute));
}

/** Returns "3:42", or "1:03:42" from one hour. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "3 minutes so far". */
export function describeElapsedMinutes(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / millisecondsInMinute);
  return `${minutes === 0 ? 'Under a minute' : formatCount(minutes, 'minute')} so far`;
}
