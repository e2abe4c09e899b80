import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { LibraryRow } from '@/components/activity/LibraryRow';
import { SearchField } from '@/components/activity/SearchField';
import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { TabHeader } from '@/components/layout/TabHeader';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { JoinedListItem } from '@/components/ui/JoinedListItem';
import { ResultCountRow } from '@/components/ui/ResultCountRow';
import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { listActivities } from '@/lib/activity/catalog';
import { ACTIVITY_CATEGORY_LABELS, ENERGY_LEVEL_LABELS } from '@/lib/activity/labels';
import { buildLibrary, filterLibrary, type LibraryFilter } from '@/lib/activity/library';
import { ACTIVITY_CATEGORIES, ACTIVITY_ENERGY_LEVELS } from '@/lib/activity/schema';
import { toggleValue } from '@/lib/arrays';
import { formatCount } from '@/lib/text';
import { useActivityStore, useAnalytics, useAppSettingsStore } from '@/store/hooks';

const SEARCH_DEBOUNCE_MS = 120;
const EMPTY_FILTER: LibraryFilter = { query: '', categories: [], energyLevels: [] };
const ENERGY_CHIP_LABELS = { ...ENERGY_LEVEL_LABELS, low: 'Low energy' };

function openEditor(): void {
  router.navigate('/activities/new');
}

export default function LibraryRoute(): ReactNode {
  const analytics = useAnalytics();
  const customActivities = useActivityStore((state) => state.activities);
  const hiddenActivityIds = useAppSettingsStore((state) => state.settings.hiddenActivityIds);
  const library = useMemo(
    () => buildLibrary(listActivities(customActivities), hiddenActivityIds),
    [customActivities, hiddenActivityIds],
  );

  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { query, categories, energyLevels } = filter;
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS, { leading: true });
  const appliedFilter = { ...filter, query: debouncedQuery };
  const items = filterLibrary(library, appliedFilter);
  const isFiltered = query !== '' || categories.length > 0 || energyLevels.length > 0;

  function updateChips(changes: Partial<LibraryFilter>): void {
    setFilter({ ...filter, ...changes });
    analytics.track('filter_library');
  }

  return (
    <ListScreenLayout
      eventName="screen_library"
      header={
        <TabHeader
          title="Activities"
          action={<RoundIconButton label="New activity" icon="add" onPress={openEditor} />}
        />
      }
      data={items}
      filterKey={JSON.stringify(appliedFilter)}
      batchSize={7}
      keyExtractor={({ activity }) => activity.id}
      renderItem={({ item, index }) => (
        <JoinedListItem isFirst={index === 0} isLast={index === items.length - 1}>
          <LibraryRow item={item} />
        </JoinedListItem>
      )}
    >
      <StorageNotice />
      <SearchField
        value={query}
        onChange={(nextQuery) => setFilter({ ...filter, query: nextQuery })}
      />
      <View>
        <ChipGroup
          label="Category"
          options={ACTIVITY_CATEGORIES}
          optionLabels={ACTIVITY_CATEGORY_LABELS}
          selection={categories}
          onPress={(category) => updateChips({ categories: toggleValue(categories, category) })}
        />
        <ChipGroup
          label="Energy level"
          options={ACTIVITY_ENERGY_LEVELS}
          optionLabels={ENERGY_CHIP_LABELS}
          selection={energyLevels}
          onPress={(level) => updateChips({ energyLevels: toggleValue(energyLevels, level) })}
        />
        <ResultCountRow
          text={formatCount(items.length, 'activity', 'activities')}
          isFiltered={isFiltered}
          onClear={() => setFilter(EMPTY_FILTER)}
        />
      </View>
      {items.length === 0 && (
        <IllustratedCard
          artwork={<EmptyStateScene subject="magnifier" />}
          title="No activities match"
          description="Try another word or fewer filters, or add one of your own."
        >
          <ActionButton label="Create an activity" variant="tonal" onPress={openEditor} />
        </IllustratedCard>
      )}
    </ListScreenLayout>
  );
}
