import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';

import { buildBaseline, TODAY } from './builders';
import { createFakeServices } from './fakes/services';
import { copyStorage } from './fakes/storage';
import { createSeededStorage, loadStoredCollections } from './storedCollections';
import { advanceOneFrame, advanceTime } from './userActions';

/**
 * Launches the real routes on fake services and waits for loading to end.
 * `now` is a local time. `storage` replaces the storage seeded from `collections`.
 */
export async function renderApp({
  initialUrl = '/',
  collections,
  storage,
  now = `${TODAY}T09:41`,
  fontScale = 1,
  serviceOverrides,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const services = createFakeServices({
    storage: storage ?? (await createSeededStorage(collections)),
    ...serviceOverrides,
  });

  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  await advanceOneFrame();

  return {
    services,
    loadCollections: () => loadStoredCollections(services.storage),
    /** Simulates process death: nothing that unmounting writes reaches the next launch. */
    restartApp: (options = {}) => {
      const persistedStorage = copyStorage(services.storage);
      screen.unmount();
      return renderApp({ storage: persistedStorage, now: Date.now(), ...options });
    },
  };
}

/** Launches on the Monitor tab, with a baseline unless `collections` replaces it. */
export function renderMonitor(collections = {}) {
  return renderApp({
    initialUrl: '/monitor',
    collections: { baseline: buildBaseline(), ...collections },
  });
}
