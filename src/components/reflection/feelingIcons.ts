export const FEELING_ICONS = {
  calm: 'sunny',
  okay: 'partly-sunny',
  tiring: 'cloud',
  hard: 'rainy',
} as const;
