import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDatePicker } from '@/components/form/useDatePicker';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { StackHeader } from '@/components/layout/StackHeader';
import { EntryForm } from '@/components/monitor/form/EntryForm';
import { WeekDayStrip } from '@/components/monitor/WeekDayStrip';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { getTrailingWeekOf } from '@/lib/dates/dateRange';
import { resolveEntryDate } from '@/lib/monitor/entries';
import { buildMonitorPeriod } from '@/lib/monitor/period';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

export default function MonitorEntryRoute(): ReactNode {
  const params = useLocalSearchParams();
  const { isLargeText } = useDisplay();
  const today = useCurrentDate();
  const hasBaseline = useMonitorStore((state) => state.baseline !== null);
  const getMonitorRecords = useMonitorStore((state) => state.getMonitorRecords);
  // Read once: only this screen's own save changes the records, and the screen then closes.
  const [records] = useState(getMonitorRecords);
  const { monitorEntries } = records;
  const [date, setDate] = useState(() => resolveEntryDate(params.date, monitorEntries, today));
  const week = buildMonitorPeriod(getTrailingWeekOf(date, today), records);
  const { openDatePicker, datePickerElement } = useDatePicker({
    title: 'Choose a day',
    initialDate: date,
    onSelect: setDate,
  });
  const title = formatLongDate(date, today);
  useAnnouncement(`Entry for ${title}`);

  if (!hasBaseline) {
    return <Redirect href="/monitor" />;
  }
  return (
    <>
      <EntryForm
        key={date}
        date={date}
        monitorEntries={monitorEntries}
        header={
          <StackHeader
            title={title}
            action={
              <RoundIconButton
                label="Choose a day"
                icon="calendar-outline"
                onPress={openDatePicker}
              />
            }
          />
        }
        dateSelector={
          !isLargeText && <WeekDayStrip days={week.days} selectedDate={date} onPress={setDate} />
        }
      />
      {datePickerElement}
    </>
  );
}
