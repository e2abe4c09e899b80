import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FieldGroup } from '@/components/form/FieldGroup';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ComparisonLegend } from '@/components/monitor/compare/ComparisonLegend';
import { ItemComparisonCard } from '@/components/monitor/compare/ItemComparisonCard';
import { RangeSelector } from '@/components/monitor/range/RangeSelector';
import { useRangeSelection } from '@/components/monitor/range/useRangeSelection';
import { useMonitorPeriod } from '@/components/monitor/useMonitorPeriod';
import { SegmentedOptions } from '@/components/ui/SegmentedOptions';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { addCalendarDays } from '@/lib/dates/calendarDate';
import { getTrailingRange } from '@/lib/dates/dateRange';
import { ITEM_KEYS } from '@/lib/monitor/items';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

const MODES = ['preset', 'custom'] as const;
const MODE_LABELS = { preset: 'Baseline vs last 7 days', custom: 'Custom' };

export default function CompareRoute(): ReactNode {
  const today = useCurrentDate();
  const baseline = useMonitorStore((state) => state.baseline);
  const [mode, setMode] = useState<(typeof MODES)[number]>('preset');
  const lastWeek = getTrailingRange(today, 7);
  const selectionA = useRangeSelection('baseline', getTrailingRange(addCalendarDays(today, -7), 7));
  const selectionB = useRangeSelection('last7Days', lastWeek);

  const isCustom = mode === 'custom';
  const selectedPeriodA = useMonitorPeriod(selectionA.range);
  const periodA = isCustom && selectionA.option !== 'baseline' ? selectedPeriodA : null;
  const periodB = useMonitorPeriod(isCustom ? selectionB.range : lastWeek);
  const hasError = isCustom && Boolean(selectionA.errorMessage ?? selectionB.errorMessage);

  if (!baseline) {
    return <Redirect href="/monitor" />;
  }
  return (
    <ListScreenLayout
      eventName="screen_compare"
      header={<StackHeader title="Compare" />}
      data={hasError ? [] : ITEM_KEYS}
      filterKey={JSON.stringify([periodA?.range, periodB.range])}
      batchSize={isCustom ? 1 : 2}
      keyExtractor={(itemKey) => itemKey}
      renderItem={({ item }) => (
        <ItemComparisonCard
          itemKey={item}
          baselineRating={baseline.ratings[item]}
          periodA={periodA}
          periodB={periodB}
        />
      )}
    >
      <SurfaceCard>
        <SegmentedOptions
          label="Ranges to compare"
          options={MODES}
          optionLabels={MODE_LABELS}
          value={mode}
          onChange={setMode}
        />
        {isCustom && (
          <>
            <FieldGroup label="Range A">
              <RangeSelector
                label="Range A"
                selection={selectionA}
                options={[
                  'baseline',
                  ...selectionA.availablePresets.filter((preset) => preset === 'previousCycle'),
                ]}
              />
            </FieldGroup>
            <FieldGroup label="Range B">
              <RangeSelector label="Range B" selection={selectionB} />
            </FieldGroup>
          </>
        )}
        {!hasError && <ComparisonLegend baseline={baseline} periodA={periodA} periodB={periodB} />}
      </SurfaceCard>
    </ListScreenLayout>
  );
}
