import { ValidationError } from 'yup';

import {
  BACKUP_COLLECTION_NAMES,
  countRecords,
  type BackupCollectionName,
  type BackupCollections,
} from './backupFile';
import { COLLECTION_RULES, type JsonObject } from './collectionRules';
import { BackupValidationError } from './validationError';
import { formatCollectionNames } from '../storage/labels';

export type ValidationOptions = {
  /** Receives a fraction from 0 to 1 after each batch. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

/** Validation blocks the UI, so it yields to the event loop after this many records. */
const BATCH_SIZE = 200;

const REASONS_BY_ERROR_TYPE: Record<string, string> = {
  optionality: 'has a part missing',
  nullable: 'has a part missing',
  required: 'has a part missing',
  existingDate: "has a date that doesn't exist",
  matches: "has a date or title that can't be read",
  maxLength: 'has text that is too long',
  oneOf: 'has a value out of range',
  min: 'has a value out of range',
  max: 'has a value out of range',
  notOneOf: 'repeats a starter activity',
};

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `record` with its optional fields filled in. `index` is undefined outside a list. */
function validateRecord(name: BackupCollectionName, record: unknown, index?: number): unknown {
  const { schema, getFieldDefaults } = COLLECTION_RULES[name];
  const completedRecord =
    getFieldDefaults && isJsonObject(record) ? { ...getFieldDefaults(record), ...record } : record;
  try {
    // Without `strict`, yup would convert values and invent missing objects.
    return schema.validateSync(completedRecord, { strict: true });
  } catch (error) {
    const errorType = ValidationError.isError(error) ? error.type : undefined;
    const subject = index === undefined ? 'The record of' : `Record ${index + 1} of`;
    const reason = REASONS_BY_ERROR_TYPE[errorType ?? ''] ?? "has a value that can't be read";
    throw new BackupValidationError(`${subject} your ${formatCollectionNames([name])} ${reason}.`);
  }
}

function readCollection(file: JsonObject, name: BackupCollectionName): unknown {
  const { isList, valueWhenAbsent } = COLLECTION_RULES[name];
  const value = file[name] === undefined ? valueWhenAbsent : file[name];
  if (value === undefined || isList !== Array.isArray(value)) {
    throw new BackupValidationError(
      `The part that holds your ${formatCollectionNames([name])} is missing.`,
    );
  }
  return value;
}

/** Rejects with a `BackupValidationError` for the first missing collection or invalid record. */
export async function validateCollections(
  file: JsonObject,
  { onProgress, signal }: ValidationOptions,
): Promise<BackupCollections> {
  const totalCount = BACKUP_COLLECTION_NAMES.reduce(
    (count, name) => count + countRecords(file[name]),
    0,
  );
  let validatedCount = 0;

  async function validateList(name: BackupCollectionName, records: unknown[]): Promise<unknown[]> {
    const validRecords = [];
    for (const [index, record] of records.entries()) {
      validRecords.push(validateRecord(name, record, index));
      validatedCount += 1;
      if (validatedCount % BATCH_SIZE === 0) {
        if (signal?.aborted) {
          throw new Error(`Backup validation aborted: validatedCount=${validatedCount}`);
        }
        onProgress?.(validatedCount / totalCount);
        await new Promise((resolve) => setTimeout(resolve));
      }
    }
    return validRecords;
  }

  const collections: JsonObject = {};
  for (const name of BACKUP_COLLECTION_NAMES) {
    const value = readCollection(file, name);
    collections[name] = Array.isArray(value)
      ? await validateList(name, value)
      : validateRecord(name, value);
  }
  return collections as BackupCollections;
}
