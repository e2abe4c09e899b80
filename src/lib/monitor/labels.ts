import { FUNCTION_KEYS, SYMPTOM_KEYS, type ItemKey, type Rating } from './items';

export const ITEM_GROUPS = [
  { title: 'Symptoms', itemKeys: SYMPTOM_KEYS },
  { title: 'Everyday function', itemKeys: FUNCTION_KEYS },
] as const;

export const ITEM_LABELS: Record<ItemKey, string> = {
  fatigue: 'Fatigue',
  nausea: 'Nausea',
  pain: 'Pain',
  appetite: 'Loss of appetite',
  sleepTrouble: 'Trouble sleeping',
  mouthSoreness: 'Sore mouth',
  numbness: 'Numbness or tingling',
  lowMood: 'Low mood',
  selfCare: 'Self-care',
  household: 'Household tasks',
  walking: 'Walking',
  concentration: 'Concentration',
};

const FUNCTION_SCALE = [
  'No difficulty',
  'A little effort',
  'Hard',
  'Very hard',
  "Couldn't manage",
] as const;

const RATING_LABELS: Record<ItemKey, Record<Rating, string>> = {
  fatigue: ['None', 'A bit tired', 'Tired', 'Worn out', 'Completely drained'],
  nausea: ['None', 'A bit queasy', 'Queasy', 'Very queasy', 'Overwhelming'],
  pain: ['None', 'Slight', 'Hard to ignore', 'Strong', 'Overwhelming'],
  appetite: [
    'No loss',
    'A bit less hungry',
    'Much less hungry',
    'Barely want food',
    "Can't face food",
  ],
  sleepTrouble: ['None', 'A bit unsettled', 'Broken sleep', 'Awake a lot', 'Barely slept'],
  mouthSoreness: ['None', 'A bit tender', 'Sore', 'Very sore', 'Overwhelming'],
  numbness: ['None', 'Faint', 'Hard to ignore', 'Strong', 'Overwhelming'],
  lowMood: ['None', 'A bit low', 'Low', 'Very low', 'Overwhelming'],
  selfCare: FUNCTION_SCALE,
  household: FUNCTION_SCALE,
  walking: FUNCTION_SCALE,
  concentration: FUNCTION_SCALE,
};

export function getRatingLabel(itemKey: ItemKey, rating: Rating | null): string {
  return rating === null ? 'Not rated' : RATING_LABELS[itemKey][rating];
}

export const QUESTIONS_HEADING = 'Questions for my appointment';
