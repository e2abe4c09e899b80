import { useState, type ReactNode } from 'react';

import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { PlanPreferenceFields } from '@/components/settings/PlanPreferenceFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { HintText } from '@/components/ui/HintText';
import type { PlanPreferences } from '@/lib/settings/schema';
import { useAppSettingsStore, useSnackbarStore } from '@/store/hooks';

export default function PlanPreferencesRoute(): ReactNode {
  const settings = useAppSettingsStore((state) => state.settings);
  const savePlanPreferences = useAppSettingsStore((state) => state.savePlanPreferences);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();
  const closeScreen = useCloseScreen();
  const [preferences, setPreferences] = useState<PlanPreferences>(settings);

  async function saveAndClose(): Promise<void> {
    if (await attemptSave(() => savePlanPreferences(preferences))) {
      showMessage({ text: 'Preferences saved' });
      closeScreen();
    }
  }

  return (
    <ScreenLayout
      eventName="screen_plan_preferences"
      header={<StackHeader title="Plan preferences" />}
      footer={<ActionButton label="Save preferences" onPress={saveAndClose} />}
    >
      <PlanPreferenceFields value={preferences} onChange={setPreferences} />
      <HintText icon="flash-outline" text="These apply from your next check-in or swap." />
    </ScreenLayout>
  );
}
