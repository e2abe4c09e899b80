import { addCalendarDays, findFutureDateError, type CalendarDate } from '../dates/calendarDate';
import { getTrailingRange, mergeConsecutiveDates, type CalendarRange } from '../dates/dateRange';

export type RangePreset =
  'last7Days' | 'last14Days' | 'last21Days' | 'sinceLastTreatment' | 'previousCycle';

type PresetRanges = Partial<Record<RangePreset, CalendarRange>>;

/** Consecutive treatment days are one treatment, which starts on the first of them. */
function getTreatmentRanges(treatmentDates: CalendarDate[], today: CalendarDate): PresetRanges {
  const treatments = mergeConsecutiveDates(treatmentDates.filter((date) => date <= today).sort());
  const [lastTreatment, previousTreatment] = treatments.reverse();
  if (!lastTreatment) {
    return {};
  }
  const sinceLastTreatment = { start: lastTreatment.start, end: today };
  if (!previousTreatment) {
    return { sinceLastTreatment };
  }
  return {
    sinceLastTreatment,
    previousCycle: {
      start: previousTreatment.start,
      end: addCalendarDays(lastTreatment.start, -1),
    },
  };
}

/** Omits the treatment presets until enough treatment days are marked. */
export function getPresetRanges(treatmentDates: CalendarDate[], today: CalendarDate): PresetRanges {
  return {
    last7Days: getTrailingRange(today, 7),
    last14Days: getTrailingRange(today, 14),
    last21Days: getTrailingRange(today, 21),
    ...getTreatmentRanges(treatmentDates, today),
  };
}

/** Returns the message for a reversed or future `range`. */
export function findRangeError(
  { start, end }: CalendarRange,
  today: CalendarDate,
): string | undefined {
  if (start > end) {
    return 'The first day is after the last day. Change either one.';
  }
  return findFutureDateError(end, today);
}
