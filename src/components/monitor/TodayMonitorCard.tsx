import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ContentRow } from '@/components/ui/ContentRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { formatShortDate } from '@/lib/dates/dateFormat';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

import { openEntryForm } from './openEntryForm';
import { useLatestEntry } from './useLatestEntry';

const BADGE = { icon: 'clipboard-outline', tone: 'monitor' } as const;

export function TodayMonitorCard(): ReactNode {
  const today = useCurrentDate();
  const hasBaseline = useMonitorStore((state) => state.baseline !== null);
  const latestEntry = useLatestEntry();

  if (!hasBaseline) {
    return (
      <SurfaceCard>
        <ContentRow
          title="Monitor"
          subtitle="Optional, and separate from your plan"
          badge={BADGE}
          isHeading
        />
        <ActionButton
          label="Set up baseline"
          variant="tonal"
          onPress={() => router.navigate('/monitor')}
        />
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard>
      <ContentRow
        title="Monitor"
        subtitle={
          latestEntry
            ? `Latest entry ${formatShortDate(latestEntry.date, today)}`
            : 'No entries yet'
        }
        badge={BADGE}
        isHeading
        trailing={
          <ActionButton
            label={latestEntry?.date === today ? 'Edit today' : 'Log today'}
            variant="tonal"
            isCompact
            onPress={() => openEntryForm(today)}
          />
        }
      />
    </SurfaceCard>
  );
}
