import type { ReactNode } from 'react';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { useDatePicker } from '@/components/form/useDatePicker';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { CardListRow } from '@/components/ui/CardListRow';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { JoinedRows } from '@/components/ui/JoinedRows';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { useCurrentDate, useMonitorStore, useSnackbarStore } from '@/store/hooks';

export default function TreatmentDaysRoute(): ReactNode {
  const today = useCurrentDate();
  const treatmentDates = useMonitorStore((state) => state.treatmentDates);
  const setTreatmentDay = useMonitorStore((state) => state.setTreatmentDay);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();

  async function markDate(date: CalendarDate): Promise<void> {
    if (await attemptSave(() => setTreatmentDay(date, true))) {
      showMessage({ text: `Marked ${formatLongDate(date, today)}` });
    }
  }

  async function removeDate(date: CalendarDate): Promise<void> {
    if (await attemptSave(() => setTreatmentDay(date, false))) {
      showMessage({
        text: `Removed ${formatLongDate(date, today)}`,
        action: { label: 'Undo', onPress: () => markDate(date) },
      });
    }
  }

  const { openDatePicker, datePickerElement } = useDatePicker({
    title: 'Treatment day',
    initialDate: today,
    onSelect: markDate,
  });
  const isTodayMarked = treatmentDates.includes(today);
  const descendingDates = [...treatmentDates].sort().reverse();

  return (
    <ScreenLayout
      eventName={null}
      header={<StackHeader title="Treatment days" />}
      footer={
        <>
          <ActionButton
            label={isTodayMarked ? 'Today is marked' : 'Mark today'}
            isDisabled={isTodayMarked}
            onPress={() => markDate(today)}
          />
          <ActionButton label="Mark an earlier day" variant="text" onPress={openDatePicker} />
        </>
      }
    >
      <IllustratedCard
        artwork={<EmptyStateScene subject="calendar" />}
        title={treatmentDates.length > 0 ? 'Your treatment days' : 'No days marked yet'}
        description="Marked days appear in your charts and summary, and let you choose a whole cycle as a range."
      />
      {treatmentDates.length > 0 && (
        <JoinedRows>
          {descendingDates.map((date) => {
            const dateText = formatLongDate(date, today);
            return (
              <CardListRow
                key={date}
                title={dateText}
                trailing={
                  <ActionButton
                    label="Remove"
                    accessibilityLabel={`Remove ${dateText}`}
                    variant="text"
                    isCompact
                    onPress={() => removeDate(date)}
                  />
                }
              />
            );
          })}
        </JoinedRows>
      )}
      {datePickerElement}
    </ScreenLayout>
  );
}
