import type { CheckInScore, PlanItemState, SymptomLoad } from './schema';

type ScoreLabels = Record<CheckInScore, string>;

export const ENERGY_LABELS: ScoreLabels = {
  1: 'Almost none',
  2: 'A little',
  3: 'Some',
  4: 'A good amount',
  5: 'Plenty',
};

/** The energy answer as a phrase that reads without its question. */
export const ENERGY_SUMMARIES: ScoreLabels = {
  1: 'Almost no energy',
  2: 'A little energy',
  3: 'Some energy',
  4: 'A good amount of energy',
  5: 'Plenty of energy',
};

export const SLEEP_LABELS: ScoreLabels = {
  1: 'Barely slept',
  2: 'Restless',
  3: 'So-so',
  4: 'Fairly restful',
  5: 'Restful',
};

export const CLARITY_LABELS: ScoreLabels = {
  1: 'Very foggy',
  2: 'Foggy',
  3: 'In between',
  4: 'Mostly clear',
  5: 'Clear',
};

export const SYMPTOM_LOAD_LABELS: Record<SymptomLoad, string> = {
  none: 'None',
  mild: 'Mild',
  moderate: 'Moderate',
  strong: 'Strong',
};

export const PLAN_ITEM_STATE_LABELS: Record<PlanItemState, string> = {
  suggested: 'Suggested',
  inProgress: 'In progress',
  done: 'Done',
  partial: 'Partly done',
  skipped: 'Skipped',
  rested: 'Rested',
  swapped: 'Swapped',
};

export const NO_PLAN_MESSAGE = 'No plan yet — start with a check-in.';
export const REST_DAY_MESSAGE = 'Today is a rest day';
