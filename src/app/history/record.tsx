import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { HistoryItemDetails } from '@/components/history/details/HistoryItemDetails';
import { HistoryItemHeading } from '@/components/history/HistoryItemHeading';
import { useDeletion } from '@/components/history/useDeletion';
import { useRecordsByType } from '@/components/history/useRecordsByType';
import { useLastPresentValue } from '@/components/hooks/useLastPresentValue';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { findHistoryItem, type HistoryItem } from '@/lib/history/historyItems';

function getEditorHref({ type, record }: HistoryItem): Href | null {
  switch (type) {
    case 'reflection':
      return { pathname: '/reflection', params: { id: record.id } };
    case 'monitorEntry':
      return { pathname: '/monitor/entry', params: { date: record.date } };
    case 'baseline':
      return '/monitor/baseline';
    default:
      return null;
  }
}

export default function HistoryRecordRoute(): ReactNode {
  const { type, id } = useLocalSearchParams<{ type?: string; id?: string }>();
  const recordsByType = useRecordsByType();
  const item = useLastPresentValue(
    useMemo(() => findHistoryItem(recordsByType, type, id), [recordsByType, type, id]),
  );
  const deletion = useDeletion(item);

  if (!item) {
    return <MissingRecordScreen title="Record" />;
  }
  const editorHref = getEditorHref(item);
  return (
    <ScreenLayout
      eventName="screen_history_detail"
      header={<StackHeader title="Record" />}
      footer={
        <>
          {editorHref !== null && (
            <ActionButton
              label="Edit"
              icon="create-outline"
              onPress={() => router.navigate(editorHref)}
            />
          )}
          {deletion && <DeleteButton deletion={deletion} />}
        </>
      }
    >
      <HistoryItemHeading item={item} />
      <HistoryItemDetails item={item} />
    </ScreenLayout>
  );
}
