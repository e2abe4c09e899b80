import { screen } from '@testing-library/react-native';

import { pickBackupFile } from '../backupFiles';
import { buildPickedFile, buildReflection, buildSettings } from '../builders';
import minimalBackup from '../fixtures/backup-v1-minimal.json';
import { renderApp } from '../renderApp';
import { advanceTime, pressButton } from '../userActions';

const BACKUP_TEXT = JSON.stringify(minimalBackup, null, 2);

function renderSettings(collections = { reflections: [buildReflection(), buildReflection()] }) {
  return renderApp({ initialUrl: '/settings', collections });
}

it.each([
  ['as exported', BACKUP_TEXT],
  ['with a BOM and CRLF', `\uFEFF${BACKUP_TEXT.replaceAll('\n', '\r\n')}`],
])('shows both sets of counts for a file saved %s', async (_form, text) => {
  const { services } = await renderSettings();

  await pickBackupFile(services, text);

  expect(screen.getAllByLabelText(/in the backup$/).map((row) => row.props['aria-label'])).toEqual([
    'Check-ins: 0 on this phone, 1 in the backup',
    'Plans: 0 on this phone, 1 in the backup',
    'Activity sessions: 0 on this phone, 2 in the backup',
    'Reflections: 2 on this phone, 1 in the backup',
    'Baseline: 0 on this phone, 1 in the backup',
    'Monitor entries: 0 on this phone, 5 in the backup',
    'Your activities: 0 on this phone, 1 in the backup',
  ]);
});

describe.each([
  ['no collections', { format: 'wellbeing-backup', schemaVersion: 1 }],
  ['a null collection', { ...minimalBackup, plans: null }],
  ['a rating of 99', BACKUP_TEXT.replace('"fatigue": 3', '"fatigue": 99')],
  ['the date 2027-02-31', BACKUP_TEXT.replace('"2027-03-06"', '"2027-02-31"')],
])('a file with %s', (_defect, content) => {
  it('says that the file is invalid', async () => {
    const { services } = await renderSettings();

    await pickBackupFile(services, content);

    expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
  });

  it('changes nothing', async () => {
    const { services } = await renderSettings();
    const expectedRows = new Map(services.storage.rows);

    await pickBackupFile(services, content);

    expect(services.storage.rows).toEqual(expectedRows);
  });
});

it('changes nothing on Cancel', async () => {
  const { services } = await renderSettings();
  const expectedRows = new Map(services.storage.rows);
  await pickBackupFile(services, minimalBackup);

  await pressButton('Cancel');

  expect(services.storage.rows).toEqual(expectedRows);
});

it('keeps an analytics opt-out', async () => {
  const { services, loadCollections } = await renderSettings({
    settings: buildSettings({ analyticsEnabled: false }),
  });
  await pickBackupFile(services, minimalBackup);

  await pressButton('Replace all');

  expect((await loadCollections()).settings).toMatchObject({
    preferredCategories: ['joy'],
    analyticsEnabled: false,
  });
});

it('reports a failed replacement inside the sheet', async () => {
  const { services } = await renderSettings();
  await pickBackupFile(services, minimalBackup);
  services.storage.faults.remainingWriteCount = 0;

  await pressButton('Replace all');

  expect(screen.getByLabelText('Replace your records?')).toHaveTextContent(/That wasn't saved/);
});

it('deletes the temporary copy of a rejected file', async () => {
  const { services } = await renderSettings();
  const file = buildPickedFile('not JSON');
  services.filePicker.pickFile.mockResolvedValue(file);

  await pressButton(/^Import backup/);

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

it('says when the file cannot be opened', async () => {
  const { services } = await renderSettings();
  services.filePicker.pickFile.mockRejectedValue(new Error('Injected failure'));

  await pressButton(/^Import backup/);

  expect(screen.getByText("This file couldn't be opened")).toBeOnTheScreen();
});

describe('a slow file', () => {
  async function startSlowImport() {
    const { services } = await renderSettings();
    const file = buildPickedFile(minimalBackup);
    const readBytes = () =>
      new Promise((resolve) => setTimeout(() => resolve(file.readBytes()), 5000));
    services.filePicker.pickFile.mockResolvedValue({ ...file, readBytes });
    await pressButton(/^Import backup/);
  }

  it('shows progress', async () => {
    await startSlowImport();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows no preview after Cancel', async () => {
    await startSlowImport();

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(screen.queryByText('Replace all')).toBeNull();
  });
});
