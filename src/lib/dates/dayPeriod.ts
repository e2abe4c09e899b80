export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(instant: Date): DayPeriod {
  const hour = instant.getHours();
  if (hour < 5 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}
