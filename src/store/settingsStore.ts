import { getDraftKey, removeDraft } from '@/lib/draft/drafts';
import type { CareContact } from '@/lib/settings/careContact';
import type { AppearanceSetting, AppSettings, PlanPreferences } from '@/lib/settings/schema';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  acknowledgeSafety: () => Promise<void>;
  deferSetup: () => Promise<void>;
  /** Also completes setup. */
  savePlanPreferences: (preferences: PlanPreferences) => Promise<void>;
  setAppearance: (appearance: AppearanceSetting) => Promise<void>;
  setAnalyticsEnabled: (analyticsEnabled: boolean) => Promise<void>;
  /** Null deletes the contact. */
  setCareContact: (careContact: CareContact | null) => Promise<void>;
};

export type AppSettingsStore = DomainStore<'settings' | 'careContact', Actions>;

export function createSettingsStore({
  database,
  services,
  analytics,
}: StoreDependencies): AppSettingsStore {
  function updateSettings(changes: Partial<AppSettings>): Promise<void> {
    return database.update(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  const actions: Actions = {
    acknowledgeSafety: () =>
      updateSettings({ safetyAcknowledgedAt: services.clock.getNow().toISOString() }),
    deferSetup: () => updateSettings({ hasSeenSetup: true, setupDeferred: true }),
    savePlanPreferences: async ({ preferredCategories, maxMinutes }) => {
      await updateSettings({
        preferredCategories,
        maxMinutes,
        hasSeenSetup: true,
        setupDeferred: false,
      });
      analytics.track('save_plan_preferences');
    },
    setAppearance: async (appearance) => {
      await updateSettings({ appearance });
      analytics.track('change_appearance');
    },
    setAnalyticsEnabled: (analyticsEnabled) => updateSettings({ analyticsEnabled }),
    setCareContact: (careContact) =>
      database.update(({ drafts }) => ({
        careContact,
        drafts: removeDraft(drafts, getDraftKey('careContact')),
      })),
  };

  return createDomainStore(database, ['settings', 'careContact'], actions);
}
