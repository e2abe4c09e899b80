import { createBackupFile, selectBackupCollections } from '@/lib/backup/backupFile';

import { clickButtons, fillField, pickFile } from '../pageActions';
import { LONGEST_TEXT, NO_RECORDS, SIX_WEEKS } from './records';
import type { Scenario } from './scenario';

const BACKUP_TEXT = createBackupFile(
  selectBackupCollections(SIX_WEEKS),
  new Date('2027-03-08T20:00Z'),
).text;

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings', url: '/settings', collections: NO_RECORDS },
  { name: 'settings-recovery', url: '/settings', collections: { ...SIX_WEEKS, reflections: '[{' } },
  { name: 'preferences', url: '/settings/preferences', collections: SIX_WEEKS },
  { name: 'privacy', url: '/settings/privacy', collections: NO_RECORDS },
  {
    name: 'safety',
    url: '/',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Safety'),
  },
  {
    name: 'safety-contact',
    url: '/',
    collections: SIX_WEEKS,
    interact: (page) => clickButtons(page, 'Safety'),
  },
  {
    name: 'safety-longest',
    url: '/',
    collections: LONGEST_TEXT,
    interact: (page) => clickButtons(page, 'Safety'),
  },
  { name: 'contact', url: '/settings/contact', collections: SIX_WEEKS },
  {
    name: 'contact-error',
    url: '/settings/contact',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Save number'),
  },
  {
    name: 'import-busy',
    url: '/settings',
    collections: NO_RECORDS,
    initScript: () => {
      Blob.prototype.arrayBuffer = () => new Promise(() => {});
    },
    interact: (page) => pickFile(page, /^Import backup/, BACKUP_TEXT),
  },
  {
    name: 'import-preview',
    url: '/settings',
    collections: LONGEST_TEXT,
    interact: (page) => pickFile(page, /^Import backup/, BACKUP_TEXT),
  },
  {
    name: 'import-refused',
    url: '/settings',
    collections: NO_RECORDS,
    interact: (page) =>
      pickFile(page, /^Import backup/, BACKUP_TEXT.replace('"fatigue":2', '"fatigue":99')),
  },
  {
    name: 'delete-all',
    url: '/settings',
    collections: SIX_WEEKS,
    interact: async (page) => {
      await clickButtons(page, 'Delete all data');
      await fillField(page, 'Type DELETE to confirm', 'DEL');
    },
  },
  { name: 'storage-malformed', url: '/', collections: { ...SIX_WEEKS, reflections: '[{' } },
  {
    name: 'storage-unreadable',
    url: '/monitor',
    collections: { ...SIX_WEEKS, monitorEntries: 'chunks:absent' },
  },
  {
    name: 'launch-failed',
    url: '/',
    collections: { settings: NO_RECORDS.settings },
    initScript: () => {
      Storage.prototype.key = (index) => {
        throw new Error(`Injected listing failure: index=${index}`);
      };
    },
  },
];
