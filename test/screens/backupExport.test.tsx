import { screen } from '@testing-library/react-native';

import { buildReflection } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededStorage } from '../storedCollections';
import { pressButton } from '../userActions';

function renderSettings() {
  return renderApp({ initialUrl: '/settings', collections: { reflections: [buildReflection()] } });
}

it('writes to a directory that the user picks', async () => {
  const { services } = await renderSettings();

  await pressButton(/^Save backup to a folder/);

  expect(services.sharing.saveToDirectory).toHaveBeenCalledWith({
    fileName: 'Andante-backup-2027-03-09.json',
    text: expect.stringContaining('A slow day'),
  });
});

it('claims no result after the share sheet closes', async () => {
  const { services } = await renderSettings();

  await pressButton(/^Export backup/);

  expect(services.accessibility.announceMessage).not.toHaveBeenCalled();
});

it('reports a failure', async () => {
  const { services } = await renderSettings();
  services.sharing.shareFile.mockRejectedValue(new Error('Injected failure'));

  await pressButton(/^Export backup/);

  expect(screen.getByText(/^The backup couldn't be exported/)).toBeOnTheScreen();
});

it('names a collection that is missing from the file', async () => {
  const storage = await createSeededStorage({ reflections: [buildReflection()] });
  storage.faults.unreadableKeys = ['andante/reflections'];
  await renderApp({ initialUrl: '/settings', storage });

  await pressButton(/^Export backup/);

  expect(screen.getByText(/^This backup leaves out your reflections/)).toBeOnTheScreen();
});
