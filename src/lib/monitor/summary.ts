import { formatBaselineDates, formatRecordedDays } from './descriptions';
import { mapItemKeys, type ItemKey, type Rating } from './items';
import type { MonitorDay, MonitorPeriod } from './period';
import type { AppointmentQuestion, MonitorBaseline } from './schema';
import { calculateItemStatistics, type ItemStatistics } from './statistics';
import type { CalendarDate } from '../dates/calendarDate';
import {
  formatCalendarRange,
  formatShortDate,
  isInReferenceYear,
  type ReferenceDate,
} from '../dates/dateFormat';
import { mergeConsecutiveDates } from '../dates/dateRange';

export const SCALE_STATEMENT =
  'Self-rated 0–4; higher means stronger symptoms or more difficulty. These are not clinical grades.';

export const SUMMARY_DISCLAIMER =
  'Other symptoms are not covered. A day without a record is not a symptom-free day. Andante is a general wellbeing tool and gives no medical advice, diagnosis, monitoring or assessment of treatment.';

export type LabelledText = { label: string; text: string };

export type SummaryItem = ItemStatistics & { baselineRating: Rating };

/** What both the screen and the PDF render. */
export type AppointmentSummary = {
  period: MonitorPeriod;
  rangeText: string;
  recordedDaysText: string;
  preparedOn: CalendarDate;
  /** `rangeText` states the year, so dates inside a single-year range omit it. */
  referenceDate: ReferenceDate;
  /** The baseline's dates, the missing days and any treatment days. */
  facts: LabelledText[];
  items: Record<ItemKey, SummaryItem>;
  questions: string[];
  notes: LabelledText[];
};

type SummaryInput = {
  period: MonitorPeriod;
  baseline: MonitorBaseline;
  questions: AppointmentQuestion[];
  today: CalendarDate;
};

/** States a year only on the last span of that year. */
function formatDaySpans(days: MonitorDay[], referenceDate: ReferenceDate): string {
  const spans = mergeConsecutiveDates(days.map((day) => day.date));
  return spans
    .map((span, index) => formatCalendarRange(span, spans[index + 1]?.start ?? referenceDate))
    .join(', ');
}

function listFacts(
  { period, baseline }: SummaryInput,
  referenceDate: ReferenceDate,
): LabelledText[] {
  const missingDays = period.days.filter((day) => !day.entry);
  const treatmentDays = period.days.filter((day) => day.isTreatmentDay);
  return [
    { label: 'Baseline', text: formatBaselineDates(baseline, null) },
    { label: 'Treatment days', text: formatDaySpans(treatmentDays, referenceDate) },
    { label: 'Days missing', text: formatDaySpans(missingDays, referenceDate) || 'None' },
  ].filter((fact) => fact.text !== '');
}

function listNotes({ period, baseline }: SummaryInput): LabelledText[] {
  const entryNotes = period.days.flatMap(({ date, entry }) =>
    entry?.notes.trim() ? { label: formatShortDate(date, null), text: entry.notes } : [],
  );
  return baseline.notes.trim()
    ? [{ label: 'Baseline', text: baseline.notes }, ...entryNotes]
    : entryNotes;
}

export function buildAppointmentSummary(input: SummaryInput): AppointmentSummary {
  const { period, baseline, questions, today } = input;
  const { start, end } = period.range;
  const referenceDate = isInReferenceYear(start, end) ? end : null;

  return {
    period,
    rangeText: formatCalendarRange(period.range, null),
    recordedDaysText: formatRecordedDays(period),
    preparedOn: today,
    referenceDate,
    facts: listFacts(input, referenceDate),
    items: mapItemKeys((itemKey) => ({
      ...calculateItemStatistics(period.days, itemKey),
      baselineRating: baseline.ratings[itemKey],
    })),
    questions: questions.map((question) => question.text),
    notes: listNotes(input),
  };
}
