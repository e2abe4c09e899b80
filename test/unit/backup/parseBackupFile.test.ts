import { Buffer } from 'node:buffer';

import { createBackupFile, selectBackupCollections } from '@/lib/backup/backupFile';
import { parseBackupFile } from '@/lib/backup/parseBackupFile';

import { createSampleCollections } from '../../../dev/fixtures/sampleCollections';
import {
  buildActivity,
  buildMonitorEntry,
  buildPickedFile,
  buildReflection,
  TODAY,
} from '../../builders';
import minimalBackup from '../../fixtures/backup-v1-minimal.json';

const BACKUP_TEXT = JSON.stringify(minimalBackup, null, 2);

function parseContent(content, options) {
  return parseBackupFile(buildPickedFile(content), options);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function escapeCodeUnit(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

it.each([
  ['a BOM', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF and a final newline', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(minimalBackup, null, '\t')],
  ['reordered keys', JSON.stringify(JSON.parse(BACKUP_TEXT, reverseKeys))],
  ['escaped non-ASCII text', BACKUP_TEXT.replace(/[\u0080-\uffff]/g, escapeCodeUnit)],
])('reads a file resaved with %s like the original', async (_change, text) => {
  expect(await parseContent(text)).toEqual(await parseContent(BACKUP_TEXT));
});

it('fills in the fields that are optional in a file', async () => {
  expect((await parseContent(BACKUP_TEXT)).collections).toMatchObject({
    settings: { hiddenActivityIds: [] },
    sessions: [{ date: '2027-03-08' }, { date: '2027-03-08' }],
    baseline: { date: '2027-02-16', updatedAt: null, updatedDate: null },
    treatmentDates: [],
    questions: [],
    careContact: null,
  });
});

it.each([
  ['an unknown key', { reflections: [buildReflection({ colour: 'blue' })] }],
  ['an unknown icon', { activities: [buildActivity({ icon: 'no-such-icon' })] }],
  ['a dangling reference', { reflections: [buildReflection({ planId: 'absent' })] }],
  ['a future date', { monitorEntries: [buildMonitorEntry({ date: '2099-01-01' })] }],
  ['no baseline', { baseline: null }],
])('accepts %s', async (_content, changes) => {
  expect((await parseContent({ ...minimalBackup, ...changes })).collections).toMatchObject(changes);
});

it.each([
  ["It wasn't made with Export backup in Andante.", { format: 'other', schemaVersion: 2 }],
  ["Its version is missing or isn't recognised.", { schemaVersion: '1' }],
  ['The part that holds your settings is missing.', { settings: undefined }],
  ['The part that holds your baseline is missing.', { baseline: undefined }],
  ['Record 1 of your plans has a part missing.', { plans: [null] }],
  [
    "Record 1 of your own activities has a value that can't be read.",
    { activities: [buildActivity({ minutes: '15' })] },
  ],
  [
    'Record 1 of your own activities repeats a starter activity.',
    { activities: [buildActivity({ id: 'joy-doodle' })] },
  ],
  [
    'Record 1 of your Monitor entries has a value out of range.',
    { monitorEntries: [buildMonitorEntry({ ratings: { pain: 99 } })] },
  ],
  [
    "Record 1 of your reflections has a date that doesn't exist.",
    { reflections: [buildReflection({ date: '2027-02-31' })] },
  ],
  [
    'The same record appears twice in your reflections.',
    { reflections: [buildReflection({ id: 'same' }), buildReflection({ id: 'same' })] },
  ],
  [
    'The same day appears twice in your Monitor entries.',
    { monitorEntries: [buildMonitorEntry(), buildMonitorEntry()] },
  ],
])('rejects with "%s"', async (explanation, changes) => {
  await expect(parseContent({ ...minimalBackup, ...changes })).rejects.toMatchObject({
    title: "This file isn't a valid backup",
    explanation,
  });
});

it.each([
  ['empty', ''],
  ['truncated', BACKUP_TEXT.slice(0, -10)],
  ['Latin-1', Buffer.from(BACKUP_TEXT, 'latin1')],
])('rejects a file that is %s', async (_kind, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({
    explanation: 'It is incomplete, or was saved as another kind of file.',
  });
});

it('rejects a newer schema before checking its records', async () => {
  await expect(
    parseContent({ format: 'wellbeing-backup', schemaVersion: 2 }),
  ).rejects.toMatchObject({ title: 'This backup is from a newer version' });
});

it('rejects a 51 MB file by its size alone', async () => {
  const file = { sizeInBytes: 51_000_000 };

  await expect(parseBackupFile(file)).rejects.toMatchObject({
    explanation: 'It is larger than 50 MB.',
  });
});

describe('a ten-year backup', () => {
  const collections = selectBackupCollections(createSampleCollections(TODAY, 3650));
  const { text } = createBackupFile(collections, new Date());

  it('is read whole', async () => {
    expect((await parseContent(text)).collections).toEqual(collections);
  });

  it('can be cancelled by an event that arrives during validation', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort());

    await expect(parseContent(text, { signal: controller.signal })).rejects.toThrow(
      'Backup validation aborted',
    );
  });
});
