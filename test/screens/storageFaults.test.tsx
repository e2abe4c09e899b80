import { screen } from '@testing-library/react-native';

import { COLLECTION_NAMES } from '@/lib/storage/collections';

import { buildReflection } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededStorage } from '../storedCollections';
import { advanceTime, pressButton, selectRadio } from '../userActions';

async function renderWithFaults(faults, initialUrl) {
  const storage = await createSeededStorage({ reflections: [buildReflection()] });
  Object.assign(storage.faults, faults);
  return { storage, ...(await renderApp({ storage, initialUrl })) };
}

describe('slow loading', () => {
  it('keeps the splash screen up', async () => {
    const { services } = await renderWithFaults({ delayMs: 2000 });

    expect(services.systemUi.hideSplashScreen).not.toHaveBeenCalled();
  });

  it('changes nothing when the user leaves at once', async () => {
    const { storage } = await renderWithFaults({ delayMs: 2000 });
    const expectedRows = new Map(storage.rows);

    screen.unmount();
    await advanceTime(60_000);

    expect(storage.rows).toEqual(expectedRows);
  });
});

it('opens on a retry from the error screen', async () => {
  const { storage } = await renderWithFaults({ failsListing: true });

  storage.faults.failsListing = false;
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('offers a retry when a screen throws while rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function ThrowingDatePicker() {
    throw new Error('Injected render failure');
  }
  await renderApp({
    initialUrl: '/monitor/treatment-days',
    serviceOverrides: { DatePicker: ThrowingDatePicker },
  });

  await pressButton('Mark an earlier day');
  await pressButton('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  consoleError.mockRestore();
});

describe('a malformed collection', () => {
  async function renderWithMalformed(collectionName) {
    const storage = await createSeededStorage();
    storage.rows.set(`andante/${collectionName}`, '[{"id":');
    return renderApp({ storage });
  }

  it.each(COLLECTION_NAMES)('opens the app with a notice for %s', async (collectionName) => {
    await renderWithMalformed(collectionName);

    expect(screen.getByText(/^Your .+ couldn't be read$/)).toBeOnTheScreen();
  });

  it('can be exported', async () => {
    const { services } = await renderWithMalformed('plans');

    await pressButton('Export copy');

    const [file] = services.sharing.shareFile.mock.lastCall;
    expect(JSON.parse(file.text)).toEqual([{ collectionName: 'plans', text: '[{"id":' }]);
  });

  it('keeps its notice dismissed after a restart', async () => {
    const { restartApp } = await renderWithMalformed('plans');

    await pressButton('Dismiss');
    await restartApp();

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});

describe('a collection whose read fails', () => {
  const faults = { unreadableKeys: ['andante/reflections'] };

  it('rejects a save and names the cause', async () => {
    await renderWithFaults(faults, '/reflection');

    await selectRadio('Calm');
    await pressButton('Save reflection');

    expect(
      screen.getByText(/^That wasn't saved, because your reflections couldn't be opened/),
    ).toBeOnTheScreen();
  });

  it('appears after a successful retry', async () => {
    const { storage } = await renderWithFaults(faults, '/history');

    storage.faults.unreadableKeys = [];
    await pressButton('Try again');

    expect(screen.getByText('A slow day')).toBeOnTheScreen();
  });

  it('is emptied when the user confirms starting it again', async () => {
    const { loadCollections } = await renderWithFaults(faults);

    await pressButton('Start again');
    await pressButton('Remove');

    expect((await loadCollections()).reflections).toEqual([]);
  });
});
