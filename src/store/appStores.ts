import { createAnalytics, type Analytics } from '@/lib/analytics/analytics';
import type { Services } from '@/lib/services';
import { openCollectionDatabase } from '@/lib/storage/database';

import { createActivityStore, type ActivityStore } from './activityStore';
import { createBackupStore, type BackupStore } from './backupStore';
import { createClockStore, type ClockStore } from './clockStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createMonitorStore, type MonitorStore } from './monitorStore';
import { createPlanStore, type PlanStore } from './planStore';
import { createRecoveryStore, type RecoveryStore } from './recoveryStore';
import { createReflectionStore, type ReflectionStore } from './reflectionStore';
import { createSettingsStore, type AppSettingsStore } from './settingsStore';
import { createSnackbarStore, type SnackbarStore } from './snackbarStore';
import { createTimerStore, type TimerStore } from './timerStore';

export type AppStores = {
  services: Services;
  analytics: Analytics;
  activityStore: ActivityStore;
  backupStore: BackupStore;
  clockStore: ClockStore;
  draftStore: DraftStore;
  monitorStore: MonitorStore;
  planStore: PlanStore;
  recoveryStore: RecoveryStore;
  reflectionStore: ReflectionStore;
  settingsStore: AppSettingsStore;
  snackbarStore: SnackbarStore;
  timerStore: TimerStore;
};

/** Loads the stored records and creates every store. Rejects when storage cannot be opened. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const database = await openCollectionDatabase(services);
  const analytics = createAnalytics({
    transport: services.analytics,
    getNow: services.clock.getNow,
    getSettings: () => database.getState().settings,
  });
  const dependencies = { database, services, analytics };

  return {
    services,
    analytics,
    activityStore: createActivityStore(dependencies),
    backupStore: createBackupStore(dependencies),
    clockStore: createClockStore(services.clock),
    draftStore: createDraftStore(dependencies),
    monitorStore: createMonitorStore(dependencies),
    planStore: createPlanStore(dependencies),
    recoveryStore: createRecoveryStore(dependencies),
    reflectionStore: createReflectionStore(dependencies),
    settingsStore: createSettingsStore(dependencies),
    snackbarStore: createSnackbarStore(services.accessibility),
    timerStore: createTimerStore(dependencies),
  };
}
