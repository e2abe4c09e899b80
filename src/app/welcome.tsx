import type { ReactNode } from 'react';

import { Landscape } from '@/components/artwork/Landscape';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SafetyStatements } from '@/components/safety/SafetyStatements';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { CardHeading } from '@/components/ui/CardHeading';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAppSettingsStore } from '@/store/hooks';

export default function WelcomeRoute(): ReactNode {
  const acknowledgeSafety = useAppSettingsStore((state) => state.acknowledgeSafety);
  const attemptSave = useSaveAttempt();

  return (
    <ScreenLayout
      eventName={null}
      footer={<ActionButton label="I understand" onPress={() => attemptSave(acknowledgeSafety)} />}
    >
      <StorageNotice />
      <IllustratedCard
        artwork={<Landscape period="morning" />}
        title="Andante"
        titleVariant="display"
        description="Your day, at your pace"
      />
      <SurfaceCard>
        <CardHeading>Before you begin</CardHeading>
        <SafetyStatements />
      </SurfaceCard>
    </ScreenLayout>
  );
}
