import { findById } from '../records';
import type { Activity, ActivityCategory } from './schema';
import { JOY_STARTERS } from './starters/joy';
import { MIND_STARTERS } from './starters/mind';
import { MOVEMENT_STARTERS } from './starters/movement';
import { RECOVERY_STARTERS } from './starters/recovery';
import type { StarterDefinition } from './starters/starterDefinition';

const STARTER_TIMESTAMP = '2027-01-01T00:00:00.000Z';

function createStarters(category: ActivityCategory, definitions: StarterDefinition[]): Activity[] {
  return definitions.map((definition) => ({
    ...definition,
    category,
    isStarter: true,
    createdAt: STARTER_TIMESTAMP,
    updatedAt: STARTER_TIMESTAMP,
  }));
}

export const STARTER_ACTIVITIES = [
  ...createStarters('mind', MIND_STARTERS),
  ...createStarters('movement', MOVEMENT_STARTERS),
  ...createStarters('recovery', RECOVERY_STARTERS),
  ...createStarters('joy', JOY_STARTERS),
];

export function listActivities(customActivities: Activity[]): Activity[] {
  return [...customActivities, ...STARTER_ACTIVITIES];
}

/** Searches custom and starter activities. Returns undefined for a deleted activity. */
export function findActivity(
  customActivities: Activity[],
  activityId: string | undefined,
): Activity | undefined {
  return findById(listActivities(customActivities), activityId);
}
