import type { CheckInScore, DailyCheckIn, Plan } from './schema';
import type { Activity, ActivityEnergyLevel } from '../activity/schema';
import type { CalendarDate } from '../dates/calendarDate';
import type { AppSettings } from '../settings/schema';

/** Everything that may influence a plan. */
export type PlanContext = {
  date: CalendarDate;
  checkIn: Pick<DailyCheckIn, 'energy' | 'symptomLoad'>;
  settings: Pick<AppSettings, 'preferredCategories' | 'maxMinutes' | 'hiddenActivityIds'>;
  /** Starter and custom activities. */
  activities: Activity[];
  /** Plans dated before `date`, in any order. */
  earlierPlans: Plan[];
};

export const ITEM_COUNT_BY_ENERGY: Record<CheckInScore, number> = { 1: 3, 2: 3, 3: 4, 4: 5, 5: 5 };

function getAllowedEnergyLevels({
  energy,
  symptomLoad,
}: PlanContext['checkIn']): ActivityEnergyLevel[] {
  if (energy <= 2 || symptomLoad === 'strong') {
    return ['low'];
  }
  return energy === 3 ? ['low', 'medium'] : ['low', 'medium', 'higher'];
}

export function listEligibleActivities({
  checkIn,
  settings,
  activities,
}: Pick<PlanContext, 'checkIn' | 'settings' | 'activities'>): Activity[] {
  const allowedEnergyLevels = getAllowedEnergyLevels(checkIn);
  return activities.filter(
    (activity) =>
      allowedEnergyLevels.includes(activity.energyLevel) &&
      activity.minutes <= settings.maxMinutes &&
      !settings.hiddenActivityIds.includes(activity.id),
  );
}
