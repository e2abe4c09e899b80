import type { Activity, ActivityCategory, ActivityEnergyLevel } from './schema';

export const ACTIVITY_CATEGORY_LABELS: Record<ActivityCategory, string> = {
  mind: 'Mind',
  movement: 'Movement',
  recovery: 'Recovery',
  joy: 'Joy',
};

export const ENERGY_LEVEL_LABELS: Record<ActivityEnergyLevel, string> = {
  low: 'Low',
  medium: 'Medium',
  higher: 'Higher',
};

/** `activity` is undefined when a record references a deleted activity. */
export function getActivityTitle(activity: Activity | undefined): string {
  return activity?.title ?? '(deleted activity)';
}

/** Returns "Movement · 5 min". */
export function describeActivity(activity: Activity): string {
  return `${ACTIVITY_CATEGORY_LABELS[activity.category]} · ${activity.minutes} min`;
}
