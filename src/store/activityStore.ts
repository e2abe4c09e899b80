import type { ActivityFormValues } from '@/lib/activity/schema';
import { setValueIncluded } from '@/lib/arrays';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import { getDraftKey, removeDraft } from '@/lib/draft/drafts';
import { removeUnstartedItems, updatePlanOnDate } from '@/lib/plan/planItems';
import { findById, removeById, upsertBy } from '@/lib/records';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  /** Creates or updates the custom activity `id`, dropping blank steps. */
  saveActivity: (id: string, values: ActivityFormValues) => Promise<void>;
  /** Also removes the activity's unstarted items from today's plan. */
  deleteActivity: (id: string) => Promise<void>;
  setActivityHidden: (id: string, isHidden: boolean) => Promise<void>;
};

export type ActivityStore = DomainStore<'activities', Actions>;

export function createActivityStore({
  database,
  services,
  analytics,
}: StoreDependencies): ActivityStore {
  const actions: Actions = {
    saveActivity: async (id, values) => {
      const updatedAt = services.clock.getNow().toISOString();
      await database.update(({ activities, drafts }) => {
        const existingActivity = findById(activities, id);
        const createdAt = existingActivity?.createdAt ?? updatedAt;
        const title = values.title.trim();
        const steps = values.steps.map((step) => step.trim()).filter((step) => step !== '');
        const activity = { id, ...values, title, steps, isStarter: false, createdAt, updatedAt };
        return {
          activities: upsertBy(activities, activity, 'id'),
          drafts: removeDraft(drafts, getDraftKey('activity', existingActivity?.id)),
        };
      });
      analytics.track('save_activity');
    },

    deleteActivity: async (id) => {
      const today = toCalendarDate(services.clock.getNow());
      await database.update(({ activities, plans, drafts }) => ({
        activities: removeById(activities, id),
        plans: updatePlanOnDate(plans, today, (plan) => removeUnstartedItems(plan, id)),
        drafts: removeDraft(drafts, getDraftKey('activity', id)),
      }));
      analytics.track('delete_record');
    },

    setActivityHidden: (id, isHidden) =>
      database.update(({ settings }) => ({
        settings: {
          ...settings,
          hiddenActivityIds: setValueIncluded(settings.hiddenActivityIds, id, isHidden),
        },
      })),
  };

  return createDomainStore(database, ['activities'], actions);
}
