import { array, boolean, number, object, string, type InferType } from 'yup';

import { categoryField } from '../activity/schema';
import { idField, timestampField } from '../schema/fields';

export const CURRENT_SCHEMA_VERSION = 1;

export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export const MAX_MINUTES_RANGE = { min: 5, max: 60, step: 5 };

export const settingsSchema = object({
  safetyAcknowledgedAt: timestampField.nullable(),
  /** True once setup has been saved or skipped. */
  hasSeenSetup: boolean().required(),
  setupDeferred: boolean().required(),
  preferredCategories: array(categoryField).required(),
  maxMinutes: number().required().integer().min(MAX_MINUTES_RANGE.min).max(MAX_MINUTES_RANGE.max),
  hiddenActivityIds: array(idField).required(),
  appearance: string().oneOf(APPEARANCE_SETTINGS).required(),
  analyticsEnabled: boolean().required(),
  schemaVersion: number().required(),
});

export type AppSettings = InferType<typeof settingsSchema>;
export type AppearanceSetting = AppSettings['appearance'];
export type PlanPreferences = Pick<AppSettings, 'preferredCategories' | 'maxMinutes'>;

export const INITIAL_SETTINGS: AppSettings = {
  safetyAcknowledgedAt: null,
  hasSeenSetup: false,
  setupDeferred: false,
  preferredCategories: [],
  maxMinutes: 20,
  hiddenActivityIds: [],
  appearance: 'system',
  analyticsEnabled: true,
  schemaVersion: CURRENT_SCHEMA_VERSION,
};
