import {
  CLARITY_LABELS,
  ENERGY_LABELS,
  SLEEP_LABELS,
  SYMPTOM_LOAD_LABELS,
} from '@/lib/plan/labels';
import {
  CHECK_IN_SCORES,
  SYMPTOM_LOADS,
  type CheckInAnswers,
  type CheckInScore,
  type SymptomLoad,
} from '@/lib/plan/schema';

export type CheckInOption = { value: CheckInScore | SymptomLoad; label: string; caption?: string };

export type CheckInStep = {
  name: keyof CheckInAnswers;
  question: string;
  options: CheckInOption[];
};

function createScoreOptions(labels: Record<CheckInScore, string>): CheckInOption[] {
  return CHECK_IN_SCORES.map((value) => ({
    value,
    label: labels[value],
    caption: `${value} of 5`,
  }));
}

export const ENERGY_STEP: CheckInStep = {
  name: 'energy',
  question: 'How much energy do you have right now?',
  options: createScoreOptions(ENERGY_LABELS),
};

export const OPTIONAL_STEPS: CheckInStep[] = [
  { name: 'sleep', question: 'How did you sleep?', options: createScoreOptions(SLEEP_LABELS) },
  {
    name: 'clarity',
    question: 'How clear does your head feel?',
    options: createScoreOptions(CLARITY_LABELS),
  },
  {
    name: 'symptomLoad',
    question: 'How are your symptoms overall?',
    options: SYMPTOM_LOADS.map((value) => ({ value, label: SYMPTOM_LOAD_LABELS[value] })),
  },
];
