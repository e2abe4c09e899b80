import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import type { HistoryItem } from '@/lib/history/historyItems';

import { SwipeableLinkRow } from './SwipeableLinkRow';
import { useHistoryRowContent } from './useHistoryRowContent';

type Props = HistoryItem & { onRequestDelete: (item: HistoryItem) => void };

export const HistoryRow = memo(function HistoryRow({ onRequestDelete, ...item }: Props): ReactNode {
  const content = useHistoryRowContent(item);

  function openRecord(): void {
    router.navigate({
      pathname: '/history/record',
      params: { type: item.type, id: item.record.id },
    });
  }

  if (item.type === 'baseline') {
    return <LinkRow {...content} onPress={openRecord} />;
  }
  return (
    <SwipeableLinkRow {...content} onPress={openRecord} onSwipe={() => onRequestDelete(item)} />
  );
});
