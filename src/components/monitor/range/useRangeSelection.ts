import { useMemo, useState } from 'react';

import type { CalendarRange } from '@/lib/dates/dateRange';
import { findRangeError, getPresetRanges, type RangePreset } from '@/lib/monitor/rangePresets';
import { useAnalytics, useCurrentDate, useMonitorStore } from '@/store/hooks';

export type RangeOption = RangePreset | 'baseline' | 'custom';

export type RangeSelection = {
  option: RangeOption;
  availablePresets: RangePreset[];
  /** The preset's range, or the custom range for the other options. */
  range: CalendarRange;
  errorMessage: string | undefined;
  selectOption: (option: RangeOption) => void;
  setCustomRange: (range: CalendarRange) => void;
};

export function useRangeSelection(
  initialOption: RangeOption,
  initialCustomRange: CalendarRange,
): RangeSelection {
  const analytics = useAnalytics();
  const today = useCurrentDate();
  const treatmentDates = useMonitorStore((state) => state.treatmentDates);
  const presetRanges = useMemo<Partial<Record<RangeOption, CalendarRange>>>(
    () => getPresetRanges(treatmentDates, today),
    [treatmentDates, today],
  );
  const [option, setOption] = useState(initialOption);
  const [customRange, setCustomRange] = useState(initialCustomRange);

  return {
    option,
    availablePresets: Object.keys(presetRanges) as RangePreset[],
    range: presetRanges[option] ?? customRange,
    errorMessage: option === 'custom' ? findRangeError(customRange, today) : undefined,
    selectOption: (nextOption) => {
      setOption(nextOption);
      analytics.track('change_date_range');
    },
    setCustomRange,
  };
}
