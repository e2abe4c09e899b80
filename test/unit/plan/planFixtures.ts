import { randomUUID } from 'node:crypto';

import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';
import { generatePlan } from '@/lib/plan/generatePlan';
import { findById } from '@/lib/records';

import { buildCheckIn, buildSettings, TODAY } from '../../builders';

export function buildPlanContext({ checkIn, settings, ...overrides } = {}) {
  return {
    date: TODAY,
    checkIn: buildCheckIn(checkIn),
    settings: buildSettings(settings),
    activities: STARTER_ACTIVITIES,
    earlierPlans: [],
    ...overrides,
  };
}

export function createPlan(context, existingPlan) {
  return generatePlan(context, { checkInId: 'check-in', existingPlan, createId: randomUUID });
}

export function listPlanActivities(plan, activities = STARTER_ACTIVITIES) {
  return plan.items.map((item) => findById(activities, item.activityId));
}

export function generateActivities(context) {
  return listPlanActivities(createPlan(context), context.activities);
}
