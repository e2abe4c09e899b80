import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDatePicker } from '@/components/form/useDatePicker';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { StackHeader } from '@/components/layout/StackHeader';
import { EntryForm } from '@/components/monitor/form/EntryForm';
import { useMonitorPeriod } from '@/components/monitor/useMonitorPeriod';
import { WeekDayStrip } from '@/components/monitor/WeekDayStrip';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { getTrailingWeekOf } from '@/lib/dates/dateRange';
import { calendarDateField } from '@/lib/schema/fields';
import { useCurrentDate, useMonitorStore } from '@/store/hooks';

/** Opens the entry of the `date` parameter, or today's when it is absent, invalid or in the future. */
export default function MonitorEntryRoute(): ReactNode {
  const params = useLocalSearchParams();
  const { isLargeText } = useDisplay();
  const today = useCurrentDate();
  const hasBaseline = useMonitorStore((state) => state.baseline !== null);
  const [date, setDate] = useState(() =>
    calendarDateField.isValidSync(params.date) && params.date <= today ? params.date : today,
  );
  const week = useMonitorPeriod(getTrailingWeekOf(date, today));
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
