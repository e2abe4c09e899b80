import { BackupValidationError } from './validationError';
import { timestampField } from '../schema/fields';
import type { PickedFile } from '../services';
import { BACKUP_FORMAT, type ValidatedBackup } from './backupFile';
import { checkUniqueness } from './checkUniqueness';
import { isJsonObject, validateCollections, type ValidationOptions } from './validateCollections';
import { CURRENT_SCHEMA_VERSION } from '../settings/schema';

const MAX_FILE_SIZE_BYTES = 50_000_000;

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte order mark; `fatal` rejects other encodings instead of altering
    // text.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new BackupValidationError('It is incomplete, or was saved as another kind of file.');
  }
}

function checkSchemaVersion(schemaVersion: unknown): void {
  if (typeof schemaVersion === 'number' && schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new BackupValidationError(
      'Update Andante, then import it again.',
      'This backup is from a newer version',
    );
  }
  if (schemaVersion !== CURRENT_SCHEMA_VERSION) {
    throw new BackupValidationError("Its version is missing or isn't recognised.");
  }
}

/** Rejects with a `BackupValidationError` unless the whole of `file` can be imported. */
export async function parseBackupFile(
  file: PickedFile,
  options: ValidationOptions = {},
): Promise<ValidatedBackup> {
  if (file.sizeInBytes > MAX_FILE_SIZE_BYTES) {
    throw new BackupValidationError('It is larger than 50 MB.');
  }
  const content = parseJson(await file.readBytes());
  if (!isJsonObject(content) || content.format !== BACKUP_FORMAT) {
    throw new BackupValidationError("It wasn't made with Export backup in Andante.");
  }
  checkSchemaVersion(content.schemaVersion);

  const collections = await validateCollections(content, options);
  checkUniqueness(collections);
  if (!timestampField.isValidSync(content.exportedAt, { strict: true })) {
    throw new BackupValidationError("The date it was made is missing or can't be read.");
  }
  return { exportedAt: content.exportedAt, collections };
}
