import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';

import { addCalendarDays } from '@/lib/dates/calendarDate';
import { ITEM_LABELS } from '@/lib/monitor/labels';

import { buildMonitorEntry } from '../test/builders';
import { createLongText, SIX_WEEKS } from './scenarios/records';
import { SCENARIO_DATE } from './scenarios/scenario';
import { PAPER_FORMATS, printSummaryPdf } from './summaryPdf';

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

/** Returns each page's text without whitespace, which line wrapping changes. */
async function readPdfPages(page, options) {
  const { text } = await extractText(new Uint8Array(await printSummaryPdf(page, options)));
  return text.map(removeWhitespace);
}

for (const format of PAPER_FORMATS) {
  test(`all 12 items of a 21-day summary are on page one of ${format}`, async ({ page }) => {
    const [firstPage] = await readPdfPages(page, { collections: SIX_WEEKS, dayCount: 21, format });

    expect(
      Object.values(ITEM_LABELS).filter((label) => !firstPage.includes(removeWhitespace(label))),
    ).toEqual([]);
  });
}

test('each of 90 notes of 1,000 characters is printed once, whole and as typed', async ({
  page,
}) => {
  const notes = Array.from({ length: 90 }, (_, index) =>
    `Note ${index}: <b>&</b> ${createLongText(1000)}`.slice(0, 1000),
  );
  const monitorEntries = notes.map((note, index) =>
    buildMonitorEntry({ date: addCalendarDays(SCENARIO_DATE, -index), notes: note }),
  );

  const pages = await readPdfPages(page, {
    collections: { ...SIX_WEEKS, monitorEntries },
    dayCount: 90,
    format: 'A4',
  });

  const occurrenceCounts = notes.map(
    (note) => pages.join('').split(removeWhitespace(note)).length - 1,
  );
  expect(occurrenceCounts).toEqual(Array(90).fill(1));
});
