import { useState, type ReactNode } from 'react';

import { ImportBackupRow } from '@/components/backup/ImportBackupRow';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AnalyticsSwitch } from '@/components/settings/AnalyticsSwitch';
import { PlanPreferenceFields } from '@/components/settings/PlanPreferenceFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { PageIntro } from '@/components/ui/PageIntro';
import type { PlanPreferences } from '@/lib/settings/schema';
import { useAppSettingsStore } from '@/store/hooks';

export default function SetupRoute(): ReactNode {
  const settings = useAppSettingsStore((state) => state.settings);
  const savePlanPreferences = useAppSettingsStore((state) => state.savePlanPreferences);
  const deferSetup = useAppSettingsStore((state) => state.deferSetup);
  const attemptSave = useSaveAttempt();
  const [preferences, setPreferences] = useState<PlanPreferences>(settings);

  return (
    <ScreenLayout
      eventName={null}
      footer={
        <>
          <ActionButton
            label="Save and continue"
            onPress={() => attemptSave(() => savePlanPreferences(preferences))}
          />
          <ActionButton
            label="Skip for now"
            variant="text"
            onPress={() => attemptSave(deferSetup)}
          />
        </>
      }
    >
      <PageIntro
        title="Make it yours"
        description="All optional. Change it any time in Settings."
        variant="display"
      />
      <PlanPreferenceFields value={preferences} onChange={setPreferences} />
      <JoinedRows>
        <AnalyticsSwitch />
        <ImportBackupRow
          title="Restore from a backup"
          subtitle="Bring records from another phone"
        />
      </JoinedRows>
    </ScreenLayout>
  );
}
