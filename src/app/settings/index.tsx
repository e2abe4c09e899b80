import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordsSection } from '@/components/backup/RecordsSection';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { SafetySection } from '@/components/safety/SafetySection';
import { AnalyticsSwitch } from '@/components/settings/AnalyticsSwitch';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardListRow } from '@/components/ui/CardListRow';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ACTIVITY_CATEGORY_LABELS } from '@/lib/activity/labels';
import type { PlanPreferences } from '@/lib/settings/schema';
import { formatList } from '@/lib/text';
import { useAppSettingsStore, useServices } from '@/store/hooks';

function describePreferences({ preferredCategories, maxMinutes }: PlanPreferences): string {
  const categories = formatList(
    preferredCategories.map((category) => ACTIVITY_CATEGORY_LABELS[category]),
  );
  return `Up to ${maxMinutes} min · ${categories ? `More ${categories}` : 'A bit of everything'}`;
}

function openPreferences(): void {
  router.navigate('/settings/preferences');
}

export default function SettingsRoute(): ReactNode {
  const { appVersion } = useServices();
  const settings = useAppSettingsStore((state) => state.settings);

  return (
    <ScreenLayout eventName="screen_settings" header={<StackHeader title="Settings" />}>
      <StorageNotice />
      {settings.setupDeferred && (
        <SurfaceCard background="primaryContainer" isFullBleed>
          <CardListRow
            title="Make plans your own"
            subtitle="Two quick choices"
            trailing={<ActionButton label="Finish setup" isCompact onPress={openPreferences} />}
          />
        </SurfaceCard>
      )}
      <SectionHeading>Appearance</SectionHeading>
      <AppearanceCard />
      <SectionHeading>Your plan</SectionHeading>
      <JoinedRows>
        <LinkRow
          title="Plan preferences"
          subtitle={describePreferences(settings)}
          badge={{ icon: 'options-outline', tone: 'movement' }}
          onPress={openPreferences}
        />
      </JoinedRows>
      <SectionHeading>Safety</SectionHeading>
      <SafetySection />
      <SectionHeading>Privacy</SectionHeading>
      <JoinedRows>
        <AnalyticsSwitch />
        <LinkRow
          title="What is stored and sent"
          badge={{ icon: 'lock-closed-outline', tone: 'mind' }}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </JoinedRows>
      <SectionHeading>Your records</SectionHeading>
      <RecordsSection />
      <AppText
        variant="secondary"
        color="textSecondary"
        isCentered
      >{`Andante ${appVersion}`}</AppText>
    </ScreenLayout>
  );
}
