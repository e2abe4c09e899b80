import type { ReactNode } from 'react';

import { useDatePicker } from '@/components/form/useDatePicker';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipLabel } from '@/components/ui/ChipLabel';
import { Touchable } from '@/components/ui/Touchable';
import { toggleValue } from '@/lib/arrays';
import { formatShortDate } from '@/lib/dates/dateFormat';
import {
  HISTORY_TYPE_FILTERS,
  type HistoryFilter,
  type HistoryTypeFilter,
} from '@/lib/history/historyItems';
import { useCurrentDate } from '@/store/hooks';

type Props = { filter: HistoryFilter; onChange: (filter: HistoryFilter) => void };

const TYPE_LABELS: Record<HistoryTypeFilter, string> = {
  checkIns: 'Check-ins',
  plans: 'Plans',
  sessions: 'Activities',
  reflections: 'Reflections',
  monitor: 'Monitor',
};

export function HistoryFilterBar({ filter, onChange }: Props): ReactNode {
  const today = useCurrentDate();
  const { openDatePicker, datePickerElement } = useDatePicker({
    title: 'Show one day',
    initialDate: filter.date ?? today,
    onSelect: (date) => onChange({ ...filter, date }),
  });
  const dateLabel = filter.date ? formatShortDate(filter.date, today) : 'Any date';

  return (
    <>
      <ChipGroup
        label="Filters"
        options={HISTORY_TYPE_FILTERS}
        optionLabels={TYPE_LABELS}
        selection={filter.types}
        onPress={(type) => onChange({ ...filter, types: toggleValue(filter.types, type) })}
      >
        <Touchable
          label={`${dateLabel}, choose a day`}
          onPress={openDatePicker}
          style={{ maxWidth: '100%' }}
        >
          <ChipLabel label={dateLabel} icon="calendar-outline" isActive={filter.date !== null} />
        </Touchable>
      </ChipGroup>
      {datePickerElement}
    </>
  );
}
