import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import type { HistoryItem } from '@/lib/history/historyItems';

import { SwipeToDelete } from './SwipeToDelete';
import { useHistoryRowContent } from './useHistoryRowContent';

type Props = { item: HistoryItem; onRequestDelete: (item: HistoryItem) => void };

export function HistoryRow({ item, onRequestDelete }: Props): ReactNode {
  const content = useHistoryRowContent(item);
  const row = (
    <LinkRow
      {...content}
      onPress={() =>
        router.navigate({
          pathname: '/history/record',
          params: { type: item.type, id: item.record.id },
        })
      }
    />
  );

  return item.type === 'baseline' ? (
    row
  ) : (
    <SwipeToDelete onSwipe={() => onRequestDelete(item)}>{row}</SwipeToDelete>
  );
}
