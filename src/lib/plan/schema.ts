import { array, boolean, number, object, string, type InferType } from 'yup';

import { calendarDateField, idField, timestampField } from '../schema/fields';

export const CHECK_IN_SCORES = [1, 2, 3, 4, 5] as const;
export const SYMPTOM_LOADS = ['none', 'mild', 'moderate', 'strong'] as const;

const PLAN_ITEM_STATES = [
  'suggested',
  'inProgress',
  'done',
  'partial',
  'skipped',
  'rested',
  'swapped',
] as const;

const scoreField = number<CheckInScore>().oneOf(CHECK_IN_SCORES).defined();

export const checkInSchema = object({
  id: idField,
  date: calendarDateField,
  energy: scoreField.required('Choose the energy that feels closest'),
  sleep: scoreField.nullable(),
  clarity: scoreField.nullable(),
  symptomLoad: string().oneOf(SYMPTOM_LOADS).defined().nullable(),
  createdAt: timestampField,
});

export const checkInFormSchema = checkInSchema.pick(['energy', 'sleep', 'clarity', 'symptomLoad']);

const planItemSchema = object({
  id: idField,
  activityId: idField,
  state: string().oneOf(PLAN_ITEM_STATES).required(),
  /** The id of the plan item that replaced this one in a swap. */
  replacedById: idField.nullable(),
  /** True for an item added from the library, which a repeat check-in keeps. */
  isUserAdded: boolean().optional(),
});

export const planSchema = object({
  id: idField,
  date: calendarDateField,
  checkInId: idField,
  isRestDay: boolean().required(),
  items: array(planItemSchema.required()).required(),
});

export type CheckInScore = (typeof CHECK_IN_SCORES)[number];
export type SymptomLoad = (typeof SYMPTOM_LOADS)[number];
export type DailyCheckIn = InferType<typeof checkInSchema>;
export type CheckInAnswers = InferType<typeof checkInFormSchema>;
export type PlanItem = InferType<typeof planItemSchema>;
export type PlanItemState = PlanItem['state'];
export type Plan = InferType<typeof planSchema>;
