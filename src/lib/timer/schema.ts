import { number, object, string, type InferType } from 'yup';

import { calendarDateField, idField, timestampField } from '../schema/fields';

export const sessionSchema = object({
  id: idField,
  /** The local date on which the timer started. */
  date: calendarDateField,
  planItemId: idField.nullable(),
  activityId: idField,
  startedAt: timestampField,
  endedAt: timestampField,
  minutesDone: number().required().min(0),
  outcome: string()
    .oneOf(['done', 'partial', 'stopped'] as const)
    .required(),
});

export const activityTimerSchema = object({
  date: calendarDateField,
  planItemId: idField,
  activityId: idField,
  /** Copied from the activity, which can be deleted while the timer runs. */
  estimatedMinutes: number().required(),
  startedAt: timestampField,
  /** The running time before the current interval. */
  accumulatedMs: number().required(),
  /** The start of the current interval, or null while paused. */
  runningSince: timestampField.nullable(),
});

export type ActivitySession = InferType<typeof sessionSchema>;
export type SessionOutcome = ActivitySession['outcome'];
export type SessionResult = Pick<ActivitySession, 'outcome' | 'minutesDone'>;
export type ActivityTimer = InferType<typeof activityTimerSchema>;
