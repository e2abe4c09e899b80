import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAppSettingsStore } from '@/store/hooks';

import { SafetySheet } from './SafetySheet';

export function SafetySection(): ReactNode {
  const careContact = useAppSettingsStore((state) => state.careContact);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <JoinedRows>
        <LinkRow
          title="Safety information"
          subtitle="When to stop and who to contact"
          badge={{ icon: 'hand-left-outline', tone: 'joy' }}
          onPress={() => setIsSheetOpen(true)}
        />
        <LinkRow
          title="Someone to call"
          subtitle={careContact?.name ?? "Save your care team's number"}
          badge={{ icon: 'call-outline', tone: 'joy' }}
          onPress={() => router.navigate('/settings/contact')}
        />
      </JoinedRows>
      {isSheetOpen && <SafetySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
