import { toCalendarDate } from '../dates/calendarDate';
import type { TextFile } from '../services';
import { CURRENT_SCHEMA_VERSION } from '../settings/schema';
import type { Collections } from '../storage/collections';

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
