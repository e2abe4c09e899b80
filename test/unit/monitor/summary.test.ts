import { getTrailingRange, listDatesInRange } from '@/lib/dates/dateRange';
import { formatAverage } from '@/lib/monitor/descriptions';
import { createSummaryDocument } from '@/lib/monitor/pdf/summaryDocument';
import { buildMonitorPeriod } from '@/lib/monitor/period';
import { buildAppointmentSummary } from '@/lib/monitor/summary';

import { buildBaseline, buildMonitorEntry, TODAY } from '../../builders';
import minimalBackup from '../../fixtures/backup-v1-minimal.json';

function createSummary({
  dayCount = 7,
  monitorEntries = [],
  treatmentDates = [],
  questions = [],
  baseline = buildBaseline(),
}) {
  const period = buildMonitorPeriod(getTrailingRange(TODAY, dayCount), {
    monitorEntries,
    treatmentDates,
  });
  return buildAppointmentSummary({ period, baseline, questions, today: TODAY });
}

function renderHtml(options) {
  return createSummaryDocument(createSummary(options)).html;
}

it.each([
  ['fatigue', '2.2', 5],
  ['nausea', '1.4', 5],
  ['pain', '0.8', 4],
  ['lowMood', 'Not enough records', 1],
])(
  'gives %s in the minimal backup as %s over %d days',
  (itemKey, expectedAverage, expectedDayCount) => {
    const { average, ratedDayCount } = createSummary({
      monitorEntries: minimalBackup.monitorEntries,
    }).items[itemKey];

    expect([formatAverage(average), ratedDayCount]).toEqual([expectedAverage, expectedDayCount]);
  },
);

it('rounds an average of 1.15 up', () => {
  expect(formatAverage(23 / 20)).toBe('1.2');
});

it('excludes entries on either side of the range', () => {
  const monitorEntries = ['2027-03-02', '2027-03-03', '2027-03-09', '2027-03-10'].map((date) =>
    buildMonitorEntry({ date }),
  );

  expect(createSummary({ monitorEntries }).recordedDaysText).toBe('2 of 7 days recorded');
});

it('has no highest rating for an item that was never rated', () => {
  expect(createSummary({ monitorEntries: [buildMonitorEntry()] }).items.pain.highest).toBeNull();
});

it('collapses missing days into spans, including a treatment day without an entry', () => {
  const summary = createSummary({
    monitorEntries: [buildMonitorEntry({ date: '2027-03-08' })],
    treatmentDates: ['2027-03-04'],
  });

  expect(summary.facts).toContainEqual({ label: 'Days missing', text: '3 Mar – 7 Mar, 9 Mar' });
});

it('states each year once in a list of dates that spans two years', () => {
  const summary = createSummary({
    dayCount: 120,
    treatmentDates: ['2026-12-01', '2026-12-22', '2027-01-12'],
  });

  expect(summary.facts).toContainEqual({
    label: 'Treatment days',
    text: '1 Dec, 22 Dec 2026, 12 Jan 2027',
  });
});

describe('document', () => {
  const markup = '<b>&</b>';

  it.each([
    ['an entry note', { monitorEntries: [buildMonitorEntry({ notes: markup })] }],
    ['a baseline note', { baseline: buildBaseline({ notes: markup }) }],
    ['a question', { questions: [{ id: 'question', text: markup }] }],
  ])('escapes %s', (_source, options) => {
    expect(renderHtml(options)).toContain('&lt;b&gt;&amp;&lt;/b&gt;');
  });

  it('prints a missing day as a dash and a zero as 0', () => {
    const html = renderHtml({
      dayCount: 3,
      monitorEntries: [buildMonitorEntry({ date: '2027-03-08', ratings: { fatigue: 0 } })],
    });

    const [fatigueRow] = html.match(/Fatigue.*?<\/tr>/s);
    expect(fatigueRow.match(/.(?=<\/span>)/g)).toEqual(['–', '0', '–']);
  });

  it('prints a cell for each day of a wrapped range', () => {
    const monitorEntries = listDatesInRange(getTrailingRange(TODAY, 180)).map((date) =>
      buildMonitorEntry({ date, ratings: { pain: 3 } }),
    );

    expect(renderHtml({ dayCount: 180, monitorEntries }).match(/>3<\/span>/g)).toHaveLength(180);
  });

  it('says that ratings are not clinical grades', () => {
    expect(renderHtml({})).toContain(
      'Self-rated 0–4; higher means stronger symptoms or more difficulty. These are not clinical grades.',
    );
  });
});
