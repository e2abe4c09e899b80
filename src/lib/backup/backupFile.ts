import { toCalendarDate } from '../dates/calendarDate';
import type { TextFile } from '../services';
import { CURRENT_SCHEMA_VERSION } from '../settings/schema';
import { EMPTY_COLLECTIONS, type Collections } from '../storage/collections';

export const BACKUP_FORMAT = 'wellbeing-backup';

export const BACKUP_COLLECTION_NAMES = [
  'settings',
  'activities',
  'checkIns',
  'plans',
  'sessions',
  'reflections',
  'baseline',
  'monitorEntries',
  'treatmentDates',
  'questions',
  'careContact',
] as const;

export type BackupCollectionName = (typeof BACKUP_COLLECTION_NAMES)[number];
export type BackupCollections = Pick<Collections, BackupCollectionName>;
export type ValidatedBackup = { exportedAt: string; collections: BackupCollections };

export function selectBackupCollections(collections: Collections): BackupCollections {
  return Object.fromEntries(
    BACKUP_COLLECTION_NAMES.map((name) => [name, collections[name]]),
  ) as BackupCollections;
}

export function createBackupFile(collections: BackupCollections, now: Date): TextFile {
  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: CURRENT_SCHEMA_VERSION,
    exportedAt: now.toISOString(),
  };
  return {
    fileName: `Andante-backup-${toCalendarDate(now)}.json`,
    text: JSON.stringify({ ...header, ...collections }),
  };
}

export function countRecords(collection: unknown): number {
  return Array.isArray(collection) ? collection.length : Number(Boolean(collection));
}

/** Returns what "Replace all" stores. An analytics opt-out on either side holds. */
export function getRestoredCollections(
  backup: BackupCollections,
  current: Collections,
): Partial<Collections> {
  const settings = {
    ...backup.settings,
    safetyAcknowledgedAt:
      backup.settings.safetyAcknowledgedAt ?? current.settings.safetyAcknowledgedAt,
    hasSeenSetup: true,
    analyticsEnabled: backup.settings.analyticsEnabled && current.settings.analyticsEnabled,
    schemaVersion: CURRENT_SCHEMA_VERSION,
  };
  return { ...backup, settings, timer: null, drafts: [] };
}

/** Returns what "Delete all data" stores: nothing but the analytics choice. */
export function getErasedCollections({ settings: { analyticsEnabled } }: Collections): Collections {
  return { ...EMPTY_COLLECTIONS, settings: { ...EMPTY_COLLECTIONS.settings, analyticsEnabled } };
}
