import { findActivity } from '@/lib/activity/catalog';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { findPlanItem, isOpenItem, setItemState, updatePlanOnDate } from '@/lib/plan/planItems';
import { findByDate, removeById } from '@/lib/records';
import { pauseActivityTimer, resumeActivityTimer } from '@/lib/timer/activityTimer';
import type { SessionResult } from '@/lib/timer/schema';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  /** Does nothing while a timer exists or when the item is not open. */
  startTimer: (date: CalendarDate, planItemId: string) => Promise<void>;
  pauseTimer: () => Promise<void>;
  resumeTimer: () => Promise<void>;
  /** Saves the session and its plan item's state. Does nothing without a timer. */
  finishTimer: (result: SessionResult) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
};

export type TimerStore = DomainStore<'timer' | 'sessions', Actions>;

export function createTimerStore({ database, services, analytics }: StoreDependencies): TimerStore {
  const { clock, createId } = services;

  const actions: Actions = {
    startTimer: (date, planItemId) =>
      database.update(({ timer, plans, activities }) => {
        const plan = findByDate(plans, date);
        const item = plan && findPlanItem(plan, planItemId);
        const activity = item && findActivity(activities, item.activityId);
        if (timer || !activity || !isOpenItem(item)) {
          return {};
        }
        const startedAt = clock.getNow().toISOString();
        return {
          timer: {
            date,
            planItemId,
            activityId: activity.id,
            estimatedMinutes: activity.minutes,
            startedAt,
            accumulatedMs: 0,
            runningSince: startedAt,
          },
          plans: updatePlanOnDate(plans, date, () => setItemState(plan, planItemId, 'inProgress')),
        };
      }),

    pauseTimer: () =>
      database.update(({ timer }) => ({
        timer: timer && pauseActivityTimer(timer, clock.getNow()),
      })),

    resumeTimer: () =>
      database.update(({ timer }) => ({
        timer: timer && resumeActivityTimer(timer, clock.getNow()),
      })),

    finishTimer: async (result) => {
      await database.update(({ timer, plans, sessions }) => {
        if (!timer) {
          return {};
        }
        const { date, planItemId, activityId, startedAt } = timer;
        const endedAt = clock.getNow().toISOString();
        const session = {
          id: createId(),
          date,
          planItemId,
          activityId,
          startedAt,
          endedAt,
          ...result,
        };
        const itemState = result.outcome === 'stopped' ? 'suggested' : result.outcome;
        return {
          timer: null,
          sessions: [...sessions, session],
          plans: updatePlanOnDate(plans, date, (plan) => setItemState(plan, planItemId, itemState)),
        };
      });
      analytics.track('close_timer');
    },

    deleteSession: async (sessionId) => {
      await database.update(({ sessions }) => ({ sessions: removeById(sessions, sessionId) }));
      analytics.track('delete_record');
    },
  };

  return createDomainStore(database, ['timer', 'sessions'], actions);
}
