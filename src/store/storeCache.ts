import type { Services } from '@/lib/services';

import { loadAppStores, type AppStores } from './appStores';

const storesByServices = new WeakMap<Services, Promise<AppStores>>();

/**
 * Loads the stores once per process, or again after a failure. Android remounts the app when the
 * font size changes, and a second database would race the first one's pending writes.
 */
export function loadAppStoresOnce(services: Services): Promise<AppStores> {
  let stores = storesByServices.get(services);
  if (!stores) {
    stores = loadAppStores(services);
    storesByServices.set(services, stores);
    stores.catch(() => storesByServices.delete(services));
    // A share target may read a file after the sheet closes, so files last until the next launch.
    services.sharing.deleteCachedFiles().catch(() => {});
  }
  return stores;
}
