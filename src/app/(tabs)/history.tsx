import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { HistoryDaySection } from '@/components/history/HistoryDaySection';
import { HistoryFilterBar } from '@/components/history/HistoryFilterBar';
import { useDeletion } from '@/components/history/useDeletion';
import { useRecordsByType } from '@/components/history/useRecordsByType';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { TabHeader } from '@/components/layout/TabHeader';
import { useDeferredWhileTabHidden } from '@/components/navigation/tabVisibility';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { ResultCountRow } from '@/components/ui/ResultCountRow';
import { listHistoryDays, type HistoryFilter, type HistoryItem } from '@/lib/history/historyItems';
import { formatCount } from '@/lib/text';
import { useAnalytics } from '@/store/hooks';

const EMPTY_FILTER: HistoryFilter = { types: [], date: null };

export default function HistoryRoute(): ReactNode {
  const analytics = useAnalytics();
  const recordsByType = useDeferredWhileTabHidden(useRecordsByType());
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [itemToDelete, setItemToDelete] = useState<HistoryItem | null>(null);
  const deletion = useDeletion(itemToDelete);

  const days = useMemo(() => listHistoryDays(recordsByType, filter), [recordsByType, filter]);
  const itemCount = days.reduce((count, day) => count + day.items.length, 0);
  const hasRecords = Object.values(recordsByType).some((records) => records.length > 0);
  const isFiltered = filter.types.length > 0 || filter.date !== null;

  function changeFilter(nextFilter: HistoryFilter): void {
    setFilter(nextFilter);
    analytics.track('filter_history');
  }

  return (
    <GestureHandlerRootView>
      <ListScreenLayout
        eventName="screen_history"
        header={<TabHeader title="History" />}
        data={days}
        filterKey={JSON.stringify(filter)}
        batchSize={isFiltered ? 5 : 2}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <HistoryDaySection day={item} onRequestDelete={setItemToDelete} />
        )}
      >
        <StorageNotice />
        {hasRecords ? (
          <View>
            <HistoryFilterBar filter={filter} onChange={changeFilter} />
            {isFiltered && (
              <ResultCountRow
                text={formatCount(itemCount, 'record')}
                isFiltered
                onClear={() => setFilter(EMPTY_FILTER)}
              />
            )}
          </View>
        ) : (
          <IllustratedCard
            artwork={<EmptyStateScene subject="notebook" />}
            title="No records yet"
            description="Check-ins, plans, reflections and Monitor entries will appear here."
          >
            <ActionButton
              label="Check in"
              variant="tonal"
              onPress={() => router.navigate('/check-in')}
            />
          </IllustratedCard>
        )}
        {hasRecords && itemCount === 0 && (
          <IllustratedCard
            artwork={<EmptyStateScene subject="magnifier" />}
            title="Nothing matches these filters"
            description="Try another day, or clear the filters."
          />
        )}
      </ListScreenLayout>
      {deletion && <DeleteSheet deletion={deletion} onClose={() => setItemToDelete(null)} />}
    </GestureHandlerRootView>
  );
}
