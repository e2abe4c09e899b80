import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { LinkRow } from '@/components/ui/LinkRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { listDraftRecordKeys } from '@/lib/draft/drafts';
import { useCurrentDate, useDraftStore } from '@/store/hooks';

import { openEntryForm } from '../openEntryForm';

/** Links to each unsaved entry, because the entry form opens only the draft of its own date. */
export function EntryDraftCards(): ReactNode {
  const today = useCurrentDate();
  const dates = useDraftStore(
    useShallow((state) => listDraftRecordKeys(state.drafts, 'monitorEntry')),
  );

  return dates.map((date) => (
    <SurfaceCard key={date} background="primaryContainer" isFullBleed>
      <LinkRow
        title="Draft entry, not saved yet"
        subtitle={formatLongDate(date, today)}
        onPress={() => openEntryForm(date)}
      />
    </SurfaceCard>
  ));
}
