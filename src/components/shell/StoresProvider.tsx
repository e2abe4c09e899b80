import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/store/appStores';
import { AppStoresContext } from '@/store/hooks';

import { ThemedRoot } from './ThemedRoot';
import { useClockRefresh } from './useClockRefresh';
import { useSnackbarTimeout } from './useSnackbarTimeout';

type Props = { stores: AppStores; children: ReactNode };

export function StoresProvider({ stores, children }: Props): ReactNode {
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
