import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { AnalyticsSwitch } from '@/components/settings/AnalyticsSwitch';
import { AppText } from '@/components/ui/AppText';
import { ContentRow } from '@/components/ui/ContentRow';
import type { IconBadgeProps } from '@/components/ui/IconBadge';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

const STATEMENTS: { title: string; text: string; badge: IconBadgeProps }[] = [
  {
    title: 'Kept on this phone',
    text: 'Your check-ins, plans, reflections, Monitor records and settings. There is no account, no advertising and no tracking across apps.',
    badge: { icon: 'phone-portrait-outline', tone: 'primary' },
  },
  {
    title: 'Phone backups',
    text: 'If your phone backs up to iCloud, Google or a computer, that backup may include your records.',
    badge: { icon: 'cloud-outline', tone: 'recovery' },
  },
  {
    title: 'Files you export',
    text: "An exported backup or summary isn't encrypted. Anyone who has the file can read it.",
    badge: { icon: 'document-outline', tone: 'joy' },
  },
  {
    title: 'What is sent',
    text: 'Only the name of a screen or button and the time, with no account or device ID. With the switch below off, nothing is sent.',
    badge: { icon: 'paper-plane-outline', tone: 'mind' },
  },
];

export default function PrivacyRoute(): ReactNode {
  return (
    <ScreenLayout
      eventName="screen_privacy"
      header={<StackHeader title="What is stored and sent" />}
    >
      {STATEMENTS.map(({ title, text, badge }) => (
        <SurfaceCard key={title}>
          <ContentRow title={title} badge={badge} isHeading />
          <AppText color="textSecondary">{text}</AppText>
        </SurfaceCard>
      ))}
      <JoinedRows>
        <AnalyticsSwitch />
      </JoinedRows>
    </ScreenLayout>
  );
}
