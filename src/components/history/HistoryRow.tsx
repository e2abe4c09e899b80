import { memo, type ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import type { HistoryItem } from '@/lib/history/historyItems';

import { openRecord } from './openRecord';
import { SwipeableLinkRow } from './SwipeableLinkRow';
import { useHistoryRowContent } from './useHistoryRowContent';

type Props = HistoryItem & { onRequestDelete: (item: HistoryItem) => void };

export const HistoryRow = memo(function HistoryRow({ onRequestDelete, ...item }: Props): ReactNode {
  const content = useHistoryRowContent(item);

  if (item.type === 'baseline') {
    return <LinkRow {...content} onPress={() => openRecord(item)} />;
  }
  return (
    <SwipeableLinkRow
      {...content}
      onPress={() => openRecord(item)}
      onSwipe={() => onRequestDelete(item)}
    />
  );
});
