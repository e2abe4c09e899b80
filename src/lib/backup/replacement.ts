import type { BackupCollections } from './backupFile';
import { CURRENT_SCHEMA_VERSION } from '../settings/schema';
import { EMPTY_COLLECTIONS, type Collections } from '../storage/collections';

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
export function getResetCollections({ settings: { analyticsEnabled } }: Collections): Collections {
  return { ...EMPTY_COLLECTIONS, settings: { ...EMPTY_COLLECTIONS.settings, analyticsEnabled } };
}
