import type { BackupCollectionName, BackupCollections } from './backupFile';
import { BackupValidationError } from './validationError';
import { formatCollectionNames } from '../storage/labels';

const NAMES_WITH_IDS = [
  'activities',
  'checkIns',
  'plans',
  'sessions',
  'reflections',
  'monitorEntries',
  'questions',
] as const;
const NAMES_WITH_UNIQUE_DATES = ['checkIns', 'plans', 'monitorEntries'] as const;

function assertUniqueValues(name: BackupCollectionName, noun: string, values: string[]): void {
  if (new Set(values).size < values.length) {
    throw new BackupValidationError(
      `The same ${noun} appears twice in your ${formatCollectionNames([name])}.`,
    );
  }
}

/** Throws a `BackupValidationError` for a repeated id, or a repeated date that must be unique. */
export function checkUniqueness(collections: BackupCollections): void {
  for (const name of NAMES_WITH_IDS) {
    assertUniqueValues(
      name,
      'record',
      collections[name].map(({ id }) => id),
    );
  }
  for (const { items } of collections.plans) {
    assertUniqueValues(
      'plans',
      'item',
      items.map(({ id }) => id),
    );
  }
  for (const name of NAMES_WITH_UNIQUE_DATES) {
    assertUniqueValues(
      name,
      'day',
      collections[name].map(({ date }) => date),
    );
  }
  assertUniqueValues('treatmentDates', 'day', collections.treatmentDates);
}
