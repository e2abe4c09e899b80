import { test, type Page } from '@playwright/test';

import { waitUntilRendered } from '../../e2e/pageActions';
import { ALL_SCENARIOS } from '../../e2e/scenarios/allScenarios';
import { DISPLAY_VARIANTS, openScenario } from '../../e2e/scenarios/scenario';

/** The last image of a longer screen skips to its end. */
const MAX_IMAGE_COUNT = 5;

/** Scrolls the open sheet, or else the screen. Returns false when it is already at its end. */
function scrollDown(page: Page, isLastImage: boolean): Promise<boolean> {
  return page.evaluate((shouldScrollToEnd) => {
    const root = document.querySelector('[aria-modal]') ?? document;
    const scrollView = [...root.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto' && element.clientHeight > 0,
    );
    const previousOffset = scrollView?.scrollTop ?? 0;
    scrollView?.scrollBy(0, shouldScrollToEnd ? scrollView.scrollHeight : scrollView.clientHeight);
    return (scrollView?.scrollTop ?? 0) - previousOffset > 12;
  }, isLastImage);
}

for (const { name, colorScheme, viewport, fontScale } of DISPLAY_VARIANTS) {
  test.describe(name, () => {
    test.use({
      colorScheme,
      viewport,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const scenario of ALL_SCENARIOS) {
      test(scenario.name, async ({ page }) => {
        await openScenario(page, scenario, fontScale);
        let imageCount = 0;
        do {
          imageCount += 1;
          await waitUntilRendered(page);
          await page.screenshot({ path: `screenshots/${name}/${scenario.name}.${imageCount}.png` });
        } while (
          imageCount < MAX_IMAGE_COUNT &&
          (await scrollDown(page, imageCount === MAX_IMAGE_COUNT - 1))
        );
      });
    }
  });
}
