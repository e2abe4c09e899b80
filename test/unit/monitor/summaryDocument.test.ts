import { getTrailingRange, listDatesInRange } from '@/lib/dates/dateRange';
import { createSummaryDocument } from '@/lib/monitor/pdf/summaryDocument';

import { createSummary } from './summaryFixtures';
import { buildBaseline, buildMonitorEntry, TODAY } from '../../builders';

function renderHtml(options) {
  return createSummaryDocument(createSummary(options)).html;
}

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
