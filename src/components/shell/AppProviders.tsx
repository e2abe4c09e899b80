import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppFonts } from '@/components/theme/useAppFonts';
import type { Services } from '@/lib/services';
import type { AppStores } from '@/store/appStores';
import { AppStoresContext } from '@/store/hooks';
import { launchAppStores } from '@/store/launch';

import { ErrorScreen } from './ErrorScreen';
import { ThemedRoot } from './ThemedRoot';
import { useClockRefresh } from './useClockRefresh';
import { useSnackbarTimeout } from './useSnackbarTimeout';

type Props = { services: Services; children: ReactNode };

/** Renders nothing, behind the splash screen, until the fonts and the stored records are loaded. */
export function AppProviders({ services, children }: Props): ReactNode {
  const areFontsReady = useAppFonts();
  const [stores, setStores] = useState<AppStores | 'loading' | 'failed'>('loading');

  const loadStores = useCallback(
    () => launchAppStores(services).then(setStores, () => setStores('failed')),
    [services],
  );

  useEffect(() => {
    loadStores();
  }, [loadStores]);

  if (!areFontsReady || stores === 'loading') {
    return null;
  }
  if (stores === 'failed') {
    return (
      <ThemedRoot services={services} appearance="system">
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorScreen retry={loadStores} />
        </SafeAreaProvider>
      </ThemedRoot>
    );
  }
  return <StoresProvider stores={stores}>{children}</StoresProvider>;
}

function StoresProvider({
  stores,
  children,
}: {
  stores: AppStores;
  children: ReactNode;
}): ReactNode {
  const appearance = useStore(stores.settingsStore, (state) => state.settings.appearance);
  useClockRefresh(stores);
  useSnackbarTimeout(stores.snackbarStore);

  return (
    <AppStoresContext value={stores}>
      <ThemedRoot services={stores.services} appearance={appearance}>
        {children}
      </ThemedRoot>
    </AppStoresContext>
  );
}
