import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSettingsStore } from '@/store/hooks';

/** Saves on each change, so an opt-out in setup also holds when setup is skipped. */
export function AnalyticsSwitch(): ReactNode {
  const analyticsEnabled = useAppSettingsStore((state) => state.settings.analyticsEnabled);
  const setAnalyticsEnabled = useAppSettingsStore((state) => state.setAnalyticsEnabled);
  const attemptSave = useSaveAttempt();

  return (
    <SwitchRow
      title="Share anonymous app use"
      subtitle="Only which screens and buttons are used. Never your answers, notes or reflections."
      value={analyticsEnabled}
      onChange={(isEnabled) => attemptSave(() => setAnalyticsEnabled(isEnabled))}
    />
  );
}
