import { array, boolean, object, string, type InferType, type Schema } from 'yup';

import { activitySchema, type Activity } from '../activity/schema';
import type { CalendarDate } from '../dates/calendarDate';
import { formDraftSchema, type FormDraft } from '../draft/schema';
import {
  baselineSchema,
  monitorEntrySchema,
  questionSchema,
  type AppointmentQuestion,
  type MonitorBaseline,
  type MonitorEntry,
} from '../monitor/schema';
import { checkInSchema, planSchema, type DailyCheckIn, type Plan } from '../plan/schema';
import { reflectionSchema, type Reflection } from '../reflection/schema';
import { calendarDateField } from '../schema/fields';
import { careContactSchema, type CareContact } from '../settings/careContact';
import { INITIAL_SETTINGS, settingsSchema, type AppSettings } from '../settings/schema';
import {
  activityTimerSchema,
  sessionSchema,
  type ActivitySession,
  type ActivityTimer,
} from '../timer/schema';

const recoveryCopySchema = object({
  collectionName: string().required(),
  text: string().defined(),
  isNoticeDismissed: boolean().required(),
});

/** The stored text of a malformed collection, kept so that the user can export it. */
export type RecoveryCopy = InferType<typeof recoveryCopySchema>;

export type Collections = {
  settings: AppSettings;
  careContact: CareContact | null;
  /** Custom activities only. */
  activities: Activity[];
  checkIns: DailyCheckIn[];
  plans: Plan[];
  timer: ActivityTimer | null;
  sessions: ActivitySession[];
  reflections: Reflection[];
  baseline: MonitorBaseline | null;
  monitorEntries: MonitorEntry[];
  treatmentDates: CalendarDate[];
  questions: AppointmentQuestion[];
  drafts: FormDraft[];
  recoveryCopies: RecoveryCopy[];
};

export type CollectionName = keyof Collections;

export const COLLECTION_SCHEMAS: Record<CollectionName, Schema> = {
  settings: settingsSchema,
  careContact: careContactSchema.nullable(),
  activities: array(activitySchema),
  checkIns: array(checkInSchema),
  plans: array(planSchema),
  timer: activityTimerSchema.nullable(),
  sessions: array(sessionSchema),
  reflections: array(reflectionSchema),
  baseline: baselineSchema.nullable(),
  monitorEntries: array(monitorEntrySchema),
  treatmentDates: array(calendarDateField),
  questions: array(questionSchema),
  drafts: array(formDraftSchema),
  recoveryCopies: array(recoveryCopySchema),
};

export const EMPTY_COLLECTIONS: Collections = {
  settings: INITIAL_SETTINGS,
  careContact: null,
  activities: [],
  checkIns: [],
  plans: [],
  timer: null,
  sessions: [],
  reflections: [],
  baseline: null,
  monitorEntries: [],
  treatmentDates: [],
  questions: [],
  drafts: [],
  recoveryCopies: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_COLLECTIONS) as CollectionName[];

export function getStorageKey(name: CollectionName): string {
  return `andante/${name}`;
}
