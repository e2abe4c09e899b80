import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from '@/components/theme/useAppFonts';
import type { Services } from '@/lib/services';
import type { AppStores } from '@/store/appStores';
import { loadAppStoresOnce } from '@/store/storeCache';

import { ErrorScreen } from './ErrorScreen';
import { StoresProvider } from './StoresProvider';
import { ThemedRoot } from './ThemedRoot';

type Props = { services: Services; children: ReactNode };

/** Renders nothing, behind the splash screen, until the fonts and the stored records are loaded. */
export function AppProviders({ services, children }: Props): ReactNode {
  const areFontsReady = useAppFonts();
  const [stores, setStores] = useState<AppStores | 'loading' | 'failed'>('loading');

  const loadStores = useCallback(
    () => loadAppStoresOnce(services).then(setStores, () => setStores('failed')),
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
