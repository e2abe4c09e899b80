import type { Feeling } from './schema';

export const FEELING_LABELS: Record<Feeling, string> = {
  calm: 'Calm',
  okay: 'Okay',
  tiring: 'Tiring',
  hard: 'Hard',
};
