const INVALID_BACKUP_TITLE = "This file isn't a valid backup";

/** `title` and `explanation` are shown to the user and contain no value from the file. */
export class BackupValidationError extends Error {
  constructor(
    readonly explanation: string,
    readonly title = INVALID_BACKUP_TITLE,
  ) {
    super(`Backup refused: explanation=${explanation}`);
  }
}
