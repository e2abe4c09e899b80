import { test } from '@playwright/test';

import { createSampleCollections } from '../../dev/fixtures/sampleCollections';
import { SCENARIO_DATE } from '../../e2e/scenarios/scenario';
import { PAPER_FORMATS, printSummaryPdf } from '../../e2e/summaryPdf';

for (const dayCount of [7, 21, 180]) {
  for (const format of PAPER_FORMATS) {
    test(`pdf of ${dayCount} days on ${format}`, async ({ page }) => {
      const collections = createSampleCollections(SCENARIO_DATE, Math.max(42, dayCount));
      await printSummaryPdf(page, {
        collections,
        dayCount,
        format,
        path: `screenshots/pdf/summary-${dayCount}-days-${format}.pdf`,
      });
    });
  }
}
