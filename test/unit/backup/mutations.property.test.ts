import * as fc from 'fast-check';

import { parseBackupFile } from '@/lib/backup/parseBackupFile';
import { BackupValidationError } from '@/lib/backup/validationError';

import { buildPickedFile, buildReflection } from '../../builders';
import minimalBackup from '../../fixtures/backup-v1-minimal.json';
import fullBackup from '../../fixtures/backup-v1.json';
import { createSeededStorage, loadStoredCollections, loadStores } from '../../storedCollections';

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns the JSON of `backup` with `replacement` at `path`. Undefined removes the key. */
function replaceValue(backup, path, replacement) {
  const copy = JSON.parse(JSON.stringify(backup));
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = replacement;
  return JSON.stringify(copy);
}

const replacementArbitrary = fc.constantFrom(
  undefined,
  null,
  true,
  -1,
  0,
  3,
  1.5,
  99,
  '',
  'text',
  '2027-02-31',
  '2027-03-08',
  '2027-03-08T99:00',
  [],
  [null],
  {},
);

const mutatedTextArbitrary = fc
  .constantFrom(minimalBackup, fullBackup)
  .chain((backup) =>
    fc
      .tuple(fc.constantFrom(...listPaths(backup)), replacementArbitrary)
      .map(([path, replacement]) => replaceValue(backup, path, replacement)),
  );

it('imports a mutated backup whole, or rejects it and changes nothing', () =>
  fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async (text) => {
      const storage = await createSeededStorage({ reflections: [buildReflection()] });
      const oldRows = new Map(storage.rows);
      const { replaceAllRecords } = (await loadStores(storage)).getState();

      const [result] = await Promise.allSettled([
        parseBackupFile(buildPickedFile(text)).then(replaceAllRecords),
      ]);

      if (result.status === 'rejected') {
        expect(result.reason).toBeInstanceOf(BackupValidationError);
        expect(storage.rows).toEqual(oldRows);
      } else {
        const { format, schemaVersion, exportedAt, settings, ...records } = JSON.parse(text);
        expect(await loadStoredCollections(storage)).toMatchObject({
          ...records,
          recoveryCopies: [],
        });
      }
    }),
    { numRuns: 400 },
  ));
