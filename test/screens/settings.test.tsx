import { screen } from '@testing-library/react-native';

import { EMPTY_COLLECTIONS } from '@/lib/storage/collections';

import { buildSettings } from '../builders';
import { createFakeStorage } from '../fakes/storage';
import storageSnapshot from '../fixtures/storage-v1.json';
import { renderApp } from '../renderApp';
import { deleteAllData, enterText, pressButton, selectRadio } from '../userActions';

function renderSettings(settings) {
  return renderApp({ initialUrl: '/settings', collections: { settings: buildSettings(settings) } });
}

it('removes the banner once setup is finished', async () => {
  await renderSettings({ setupDeferred: true });

  await pressButton('Finish setup');
  await pressButton('Save preferences');

  expect(screen).toHavePathname('/settings');
  expect(screen.queryByText('Finish setup')).toBeNull();
});

it('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Andante 1.2.3')).toBeOnTheScreen();
});

describe('appearance', () => {
  it('applies the dark palette', async () => {
    await renderSettings();

    await selectRadio('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EDF0F7' });
  });

  it('passes only the stored choice to the native UI at launch', async () => {
    const { services } = await renderSettings({ appearance: 'dark' });

    expect(services.systemUi.setAppearance.mock.calls).toEqual([['dark']]);
  });
});

describe('Delete all data', () => {
  it.each(['', 'DELET', 'delete'])('is disabled for the text %j', async (text) => {
    await renderSettings();
    await pressButton('Delete all data');

    await enterText('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  it.each(['DELETE', 'DELETE '])(
    'returns to the safety introduction for the text %j',
    async (text) => {
      await renderSettings();

      await deleteAllData(text);

      expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    },
  );

  it('leaves only empty collections in storage', async () => {
    const storage = createFakeStorage(storageSnapshot);
    await renderApp({ initialUrl: '/settings', storage });

    await deleteAllData();

    const expectedRows = Object.entries(EMPTY_COLLECTIONS).map(([name, value]) => [
      `andante/${name}`,
      JSON.stringify(value),
    ]);
    expect(storage.rows).toEqual(new Map(expectedRows));
  });

  it('deletes cached exports', async () => {
    const { services } = await renderSettings();
    services.sharing.deleteCachedFiles.mockClear();

    await deleteAllData();

    expect(services.sharing.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('keeps an analytics opt-out', async () => {
    const { loadCollections } = await renderSettings({ analyticsEnabled: false });

    await deleteAllData();

    expect((await loadCollections()).settings).toMatchObject({
      safetyAcknowledgedAt: null,
      analyticsEnabled: false,
    });
  });
});
