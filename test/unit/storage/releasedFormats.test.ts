import { parseBackupFile } from '@/lib/backup/parseBackupFile';

import { buildPickedFile } from '../../builders';
import { createFakeStorage } from '../../fakes/storage';
import fullBackup from '../../fixtures/backup-v1.json';
import storageSnapshot from '../../fixtures/storage-v1.json';
import { loadStoredCollections } from '../../storedCollections';

const { format, schemaVersion, exportedAt, ...expectedRecords } = fullBackup;

it('imports a version 1 backup whole', async () => {
  expect(await parseBackupFile(buildPickedFile(fullBackup))).toMatchObject({
    collections: expectedRecords,
  });
});

it('opens a version 1 storage snapshot whole, including its chunks and unapplied journal', async () => {
  expect(await loadStoredCollections(createFakeStorage(storageSnapshot))).toMatchObject({
    ...expectedRecords,
    timer: { planItemId: 'item-0' },
    drafts: [{ values: { text: 'Half a thought' } }],
    recoveryCopies: [{ text: '[{' }],
    unreadableNames: [],
  });
});
