import { parseISO } from 'date-fns/parseISO';
import type { Schema } from 'yup';

import type { BackupCollectionName } from './backupFile';
import { STARTER_ACTIVITIES } from '../activity/catalog';
import { activitySchema } from '../activity/schema';
import { toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import { baselineSchema, monitorEntrySchema, questionSchema } from '../monitor/schema';
import { checkInSchema, planSchema } from '../plan/schema';
import { reflectionSchema } from '../reflection/schema';
import { calendarDateField, idField, timestampField } from '../schema/fields';
import { careContactSchema } from '../settings/careContact';
import { settingsSchema } from '../settings/schema';
import { sessionSchema } from '../timer/schema';

export type JsonObject = Record<string, unknown>;

type CollectionRule = {
  /** The schema of one record. */
  schema: Schema;
  isList: boolean;
  /** Makes the collection optional in a file. */
  valueWhenAbsent?: null | never[];
  /** Returns the values of the fields that are optional in a file. */
  getFieldDefaults?: (record: JsonObject) => JsonObject;
};

function toLocalDate(timestamp: unknown): CalendarDate | null {
  return timestampField.isValidSync(timestamp, { strict: true })
    ? toCalendarDate(parseISO(timestamp))
    : null;
}

export const COLLECTION_RULES: Record<BackupCollectionName, CollectionRule> = {
  settings: {
    schema: settingsSchema,
    isList: false,
    getFieldDefaults: () => ({ hasSeenSetup: true, hiddenActivityIds: [] }),
  },
  activities: {
    schema: activitySchema.shape({ id: idField.notOneOf(STARTER_ACTIVITIES.map(({ id }) => id)) }),
    isList: true,
  },
  checkIns: { schema: checkInSchema, isList: true },
  plans: { schema: planSchema, isList: true },
  sessions: {
    schema: sessionSchema,
    isList: true,
    getFieldDefaults: (session) => ({ date: session.date ?? toLocalDate(session.startedAt) }),
  },
  reflections: { schema: reflectionSchema, isList: true },
  baseline: {
    schema: baselineSchema.nullable(),
    isList: false,
    getFieldDefaults: (baseline) => ({
      date: toLocalDate(baseline.createdAt),
      updatedAt: null,
      updatedDate: toLocalDate(baseline.updatedAt),
    }),
  },
  monitorEntries: { schema: monitorEntrySchema, isList: true },
  treatmentDates: { schema: calendarDateField, isList: true, valueWhenAbsent: [] },
  questions: { schema: questionSchema, isList: true, valueWhenAbsent: [] },
  careContact: { schema: careContactSchema.nullable(), isList: false, valueWhenAbsent: null },
};
