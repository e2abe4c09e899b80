import { useState, type ReactNode } from 'react';

import { findFutureDateError, type CalendarDate } from '@/lib/dates/calendarDate';
import { useCurrentDate, useServices, useSnackbarStore } from '@/store/hooks';

type Options = { title: string; initialDate: CalendarDate; onSelect: (date: CalendarDate) => void };

type DatePickerControl = { openDatePicker: () => void; datePickerElement: ReactNode };

/** Bounds the length of a custom range. */
const MINIMUM_DATE = '2010-01-01';

/** Picks today or an earlier date. The caller renders `datePickerElement`. */
export function useDatePicker({ title, initialDate, onSelect }: Options): DatePickerControl {
  const { DatePicker } = useServices();
  const today = useCurrentDate();
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    // `maximumDate` only guides the native control; the rule is enforced here.
    const errorMessage = findFutureDateError(date, today);
    if (errorMessage) {
      showMessage({ text: errorMessage, isError: true });
    } else {
      onSelect(date);
    }
  }

  return {
    openDatePicker: () => setIsOpen(true),
    datePickerElement: isOpen && (
      <DatePicker
        title={title}
        initialDate={initialDate}
        minimumDate={MINIMUM_DATE}
        maximumDate={today}
        onSelect={selectDate}
        onCancel={() => setIsOpen(false)}
      />
    ),
  };
}
