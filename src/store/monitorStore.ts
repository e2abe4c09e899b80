import { setValueIncluded } from '@/lib/arrays';
import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { getDraftKey, removeDraft } from '@/lib/draft/drafts';
import type { MonitorRecords } from '@/lib/monitor/period';
import type { AppointmentQuestion, MonitorBaseline, MonitorEntry } from '@/lib/monitor/schema';
import { findByDate, findById, removeByDate, removeById, upsertBy } from '@/lib/records';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  getMonitorRecords: () => MonitorRecords;
  saveBaseline: (values: Pick<MonitorBaseline, 'ratings' | 'notes'>) => Promise<void>;
  /** Creates or updates the one entry of `date`. */
  saveEntry: (date: CalendarDate, values: Pick<MonitorEntry, 'ratings' | 'notes'>) => Promise<void>;
  deleteEntry: (date: CalendarDate) => Promise<void>;
  setTreatmentDay: (date: CalendarDate, isTreatmentDay: boolean) => Promise<void>;
  saveQuestion: (question: AppointmentQuestion) => Promise<void>;
  deleteQuestion: (id: string) => Promise<void>;
};

export type MonitorStore = DomainStore<
  'baseline' | 'monitorEntries' | 'treatmentDates' | 'questions',
  Actions
>;

export function createMonitorStore({
  database,
  services,
  analytics,
}: StoreDependencies): MonitorStore {
  const { clock, createId } = services;

  const actions: Actions = {
    getMonitorRecords: database.getState,

    saveBaseline: async ({ ratings, notes }) => {
      const now = clock.getNow();
      const timestamp = now.toISOString();
      const date = toCalendarDate(now);
      await database.update(({ baseline, drafts }) => {
        const metadata = baseline
          ? { ...baseline, updatedAt: timestamp, updatedDate: date }
          : { id: createId(), createdAt: timestamp, date, updatedAt: null, updatedDate: null };
        return {
          baseline: { ...metadata, ratings, notes },
          drafts: removeDraft(drafts, getDraftKey('baseline')),
        };
      });
      analytics.track('save_baseline');
    },

    saveEntry: async (date, { ratings, notes }) => {
      await database.update(({ monitorEntries, drafts }) => {
        const id = findByDate(monitorEntries, date)?.id ?? createId();
        const entry = { id, date, ratings, notes, updatedAt: clock.getNow().toISOString() };
        return {
          monitorEntries: upsertBy(monitorEntries, entry, 'date'),
          drafts: removeDraft(drafts, getDraftKey('monitorEntry', date)),
        };
      });
      analytics.track('save_monitor_entry');
    },

    deleteEntry: async (date) => {
      await database.update(({ monitorEntries, drafts }) => ({
        monitorEntries: removeByDate(monitorEntries, date),
        drafts: removeDraft(drafts, getDraftKey('monitorEntry', date)),
      }));
      analytics.track('delete_record');
    },

    setTreatmentDay: (date, isTreatmentDay) =>
      database.update(({ treatmentDates }) => ({
        treatmentDates: setValueIncluded(treatmentDates, date, isTreatmentDay).sort(),
      })),

    saveQuestion: (question) =>
      database.update(({ questions, drafts }) => ({
        questions: upsertBy(questions, question, 'id'),
        drafts: removeDraft(drafts, getDraftKey('question', findById(questions, question.id)?.id)),
      })),

    deleteQuestion: (id) =>
      database.update(({ questions, drafts }) => ({
        questions: removeById(questions, id),
        drafts: removeDraft(drafts, getDraftKey('question', id)),
      })),
  };

  return createDomainStore(
    database,
    ['baseline', 'monitorEntries', 'treatmentDates', 'questions'],
    actions,
  );
}
