import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { findActivity } from '@/lib/activity/catalog';
import type { Activity } from '@/lib/activity/schema';
import type { Analytics } from '@/lib/analytics/analytics';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { DailyCheckIn, Plan } from '@/lib/plan/schema';
import { findByDate } from '@/lib/records';
import type { Services } from '@/lib/services';

import type { AppStores } from './appStores';

export const AppStoresContext = createContext<AppStores | null>(null);

function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('AppStoresContext is null: render this component inside AppProviders');
  }
  return stores;
}

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useAppStores()), selector);
  };
}

export const useActivityStore = createStoreHook((stores) => stores.activityStore);
export const useAppSettingsStore = createStoreHook((stores) => stores.settingsStore);
export const useBackupStore = createStoreHook((stores) => stores.backupStore);
export const useClockStore = createStoreHook((stores) => stores.clockStore);
export const useDraftStore = createStoreHook((stores) => stores.draftStore);
export const useMonitorStore = createStoreHook((stores) => stores.monitorStore);
export const usePlanStore = createStoreHook((stores) => stores.planStore);
export const useRecoveryStore = createStoreHook((stores) => stores.recoveryStore);
export const useReflectionStore = createStoreHook((stores) => stores.reflectionStore);
export const useSnackbarStore = createStoreHook((stores) => stores.snackbarStore);
export const useTimerStore = createStoreHook((stores) => stores.timerStore);

/**
 * Omits the analytics transport, so events can only be sent through the toggle in `useAnalytics`.
 */
export function useServices(): Omit<Services, 'analytics'> {
  return useAppStores().services;
}

export function useAnalytics(): Analytics {
  return useAppStores().analytics;
}

export function useCurrentDate(): CalendarDate {
  return useClockStore((state) => state.today);
}

export function useTodayPlan(): Plan | undefined {
  const today = useCurrentDate();
  return usePlanStore((state) => findByDate(state.plans, today));
}

export function useTodayCheckIn(): DailyCheckIn | undefined {
  const today = useCurrentDate();
  return usePlanStore((state) => findByDate(state.checkIns, today));
}

/** Returns undefined when `activityId` is undefined or the activity has been deleted. */
export function useActivity(activityId: string | undefined): Activity | undefined {
  return useActivityStore((state) => findActivity(state.activities, activityId));
}
