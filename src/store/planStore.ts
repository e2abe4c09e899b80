import { findActivity, listActivities } from '@/lib/activity/catalog';
import type { Activity } from '@/lib/activity/schema';
import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { PlanContext } from '@/lib/plan/eligibility';
import { generatePlan } from '@/lib/plan/generatePlan';
import {
  addActivityToPlan,
  dismissPlanItem,
  reopenPlanItem,
  updatePlanOnDate,
  type DismissedState,
} from '@/lib/plan/planItems';
import type { CheckInAnswers, Plan } from '@/lib/plan/schema';
import { findReplacementItem, swapPlanItem, undoPlanItemSwap } from '@/lib/plan/swap';
import { findByDate, removeByDate, upsertBy } from '@/lib/records';
import type { Collections } from '@/lib/storage/collections';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  /** Saves today's check-in with its plan, and adds `addedActivityId` to that plan. */
  saveCheckIn: (answers: CheckInAnswers, addedActivityId?: string) => Promise<void>;
  addActivity: (date: CalendarDate, activityId: string) => Promise<void>;
  /** Resolves to the new activity, or undefined when no other is eligible. */
  swapItem: (date: CalendarDate, itemId: string) => Promise<Activity | undefined>;
  undoSwap: (date: CalendarDate, itemId: string) => Promise<void>;
  dismissItem: (date: CalendarDate, itemId: string, state: DismissedState) => Promise<void>;
  reopenItem: (date: CalendarDate, itemId: string) => Promise<void>;
  setRestDay: (date: CalendarDate, isRestDay: boolean) => Promise<void>;
  deleteCheckInWithPlan: (date: CalendarDate) => Promise<void>;
};

export type PlanStore = DomainStore<'checkIns' | 'plans', Actions>;

type PlanInputs = Pick<Collections, 'settings' | 'activities' | 'checkIns' | 'plans'>;

/** Limits swaps in a plan whose check-in is absent, which an imported backup allows. */
const LOWEST_ENERGY_CHECK_IN: PlanContext['checkIn'] = { energy: 1, symptomLoad: null };

function createPlanContext(date: CalendarDate, inputs: PlanInputs): PlanContext {
  return {
    date,
    checkIn: findByDate(inputs.checkIns, date) ?? LOWEST_ENERGY_CHECK_IN,
    settings: inputs.settings,
    activities: listActivities(inputs.activities),
    earlierPlans: inputs.plans.filter((plan) => plan.date < date),
  };
}

export function createPlanStore({ database, services, analytics }: StoreDependencies): PlanStore {
  const { clock, createId } = services;

  function updatePlan(
    date: CalendarDate,
    transform: (plan: Plan, inputs: PlanInputs) => Plan,
  ): Promise<void> {
    return database.update((inputs) => ({
      plans: updatePlanOnDate(inputs.plans, date, (plan) => transform(plan, inputs)),
    }));
  }

  function hasTimer(itemId: string): boolean {
    return database.getState().timer?.planItemId === itemId;
  }

  const actions: Actions = {
    saveCheckIn: async (answers, addedActivityId) => {
      const now = clock.getNow();
      const date = toCalendarDate(now);
      const checkIn = { id: createId(), date, ...answers, createdAt: now.toISOString() };
      await database.update((inputs: PlanInputs) => {
        const checkIns = upsertBy(inputs.checkIns, checkIn, 'date');
        const generatedPlan = generatePlan(createPlanContext(date, { ...inputs, checkIns }), {
          checkInId: checkIn.id,
          existingPlan: findByDate(inputs.plans, date),
          createId,
        });
        const plan = addedActivityId
          ? addActivityToPlan(generatedPlan, addedActivityId, createId())
          : generatedPlan;
        return { checkIns, plans: upsertBy(inputs.plans, plan, 'date') };
      });
      analytics.track('save_check_in');
    },

    addActivity: async (date, activityId) => {
      await updatePlan(date, (plan) => addActivityToPlan(plan, activityId, createId()));
      analytics.track('add_to_today');
    },

    swapItem: async (date, itemId) => {
      await updatePlan(date, (plan, inputs) => {
        const context = createPlanContext(date, inputs);
        return hasTimer(itemId)
          ? plan
          : swapPlanItem(plan, { itemId, newItemId: createId(), context });
      });
      const { plans, activities } = database.getState();
      const plan = findByDate(plans, date);
      const replacement = plan && findReplacementItem(plan, itemId);
      return replacement && findActivity(activities, replacement.activityId);
    },

    undoSwap: (date, itemId) => updatePlan(date, (plan) => undoPlanItemSwap(plan, itemId)),

    dismissItem: (date, itemId, state) =>
      updatePlan(date, (plan) => (hasTimer(itemId) ? plan : dismissPlanItem(plan, itemId, state))),

    reopenItem: (date, itemId) => updatePlan(date, (plan) => reopenPlanItem(plan, itemId)),

    setRestDay: (date, isRestDay) => updatePlan(date, (plan) => ({ ...plan, isRestDay })),

    deleteCheckInWithPlan: async (date) => {
      await database.update(({ checkIns, plans }) => ({
        checkIns: removeByDate(checkIns, date),
        plans: removeByDate(plans, date),
      }));
      analytics.track('delete_record');
    },
  };

  return createDomainStore(database, ['checkIns', 'plans'], actions);
}
