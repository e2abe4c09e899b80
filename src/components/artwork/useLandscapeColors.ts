import { useDisplay } from '@/components/theme/DisplayProvider';
import { DARK_LANDSCAPES, LIGHT_LANDSCAPES, type LandscapeColors } from '@/constants/artworkColors';
import type { DayPeriod } from '@/lib/dates/dayPeriod';

export function useLandscapeColors(period: DayPeriod): LandscapeColors {
  const { isDark } = useDisplay();
  return (isDark ? DARK_LANDSCAPES : LIGHT_LANDSCAPES)[period];
}
