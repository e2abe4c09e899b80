import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { listClippedTexts, listSmallTargets } from './layoutViolations';
import { ALL_SCENARIOS } from './scenarios/allScenarios';
import { openScenario } from './scenarios/scenario';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scenario of ALL_SCENARIOS) {
  test(`${scenario.name} has no axe violation in either appearance`, async ({ page }) => {
    await openScenario(page, scenario);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations.map(({ id, nodes }) => `${colorScheme}: ${id}: ${nodes[0].html}`)).toEqual(
        [],
      );
    }
  });

  for (const fontScale of [1, 3.571]) {
    test(`${scenario.name} fits 320 × 568 at font scale ${fontScale}`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await openScenario(page, scenario, fontScale);

      expect(await page.evaluate(listClippedTexts)).toEqual([]);
      expect(await page.evaluate(listSmallTargets)).toEqual([]);
    });
  }
}
