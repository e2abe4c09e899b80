import { screen } from '@testing-library/react-native';

import { selectBackupCollections } from '@/lib/backup/backupFile';

import { createSampleCollections } from '../../dev/fixtures/sampleCollections';
import { pickBackupFile } from '../backupFiles';
import { buildPlannedDay, buildReflection, TODAY } from '../builders';
import { renderApp } from '../renderApp';
import {
  checkInWithEnergy,
  deleteAllData,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  toggleCheckbox,
} from '../userActions';

it("9. shows only one date's reflections under those two History filters", async () => {
  const reflections = [
    buildReflection({ date: '2027-03-08', text: 'Monday' }),
    buildReflection({ date: '2027-03-09', text: 'Tuesday' }),
  ];
  await renderApp({
    initialUrl: '/history',
    collections: { ...buildPlannedDay({ date: '2027-03-08' }), reflections },
  });

  await toggleCheckbox('Reflections');
  await pickDate(/^Any date/, '2027-03-08');

  expect(screen.getByRole('button', { name: /^(Reflection|Plan|Check-in)/ })).toHaveAccessibleName(
    'Reflection · Calm, Monday',
  );
});

it('11. restores every record after export, delete all and import', async () => {
  const collections = createSampleCollections(TODAY, 14);
  const { services, loadCollections } = await renderApp({ initialUrl: '/settings', collections });

  await pressButton(/^Export backup/);
  const [exportedFile] = services.sharing.shareFile.mock.lastCall;
  await deleteAllData();
  await pressButton('I understand');
  await pickBackupFile(services, exportedFile.text, /^Restore from a backup/);
  await pressButton('Replace all');

  expect(selectBackupCollections(await loadCollections())).toEqual(
    selectBackupCollections(collections),
  );
});

it('12. sends no event once analytics are off', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });

  await pressControl('switch', 'Share anonymous app use');
  await pressButton('Back');
  for (const tabName of ['Activities', 'Monitor', 'History', 'Today']) {
    await openTab(tabName);
  }
  await checkInWithEnergy(3);

  expect(services.analytics.events).toMatchObject([{ name: 'screen_settings' }]);
});
