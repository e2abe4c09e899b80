import type { Page } from '@playwright/test';

import { getTrailingRange } from '@/lib/dates/dateRange';
import { createSummaryDocument } from '@/lib/monitor/pdf/summaryDocument';
import { buildMonitorPeriod } from '@/lib/monitor/period';
import { buildAppointmentSummary } from '@/lib/monitor/summary';
import type { Collections } from '@/lib/storage/collections';

import { SCENARIO_DATE } from './scenarios/scenario';

export const PAPER_FORMATS = ['A4', 'Letter'];

type PdfOptions = { collections: Collections; dayCount: number; format: string; path?: string };

/** Prints the summary of the `dayCount` days up to SCENARIO_DATE. */
export async function printSummaryPdf(
  page: Page,
  { collections, dayCount, format, path }: PdfOptions,
): Promise<Buffer> {
  const period = buildMonitorPeriod(getTrailingRange(SCENARIO_DATE, dayCount), collections);
  const summary = buildAppointmentSummary({
    period,
    baseline: collections.baseline!,
    questions: collections.questions,
    today: SCENARIO_DATE,
  });
  await page.setContent(createSummaryDocument(summary).html);
  return page.pdf({ format, path });
}
