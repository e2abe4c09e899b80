import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { collectErrorMessages } from './consoleCheckedTest';
import { listClippedTexts, listSmallTargets } from './layoutViolations';
import { ALL_SCENARIOS } from './scenarios/allScenarios';
import { openScenario } from './scenarios/scenario';

/** Opens `scenario` once for the tests of the enclosing group. Returns a getter for its page. */
function openSharedPage(scenario, { viewport, fontScale }) {
  let page;
  let errorMessages;

  test.describe.configure({ mode: 'default' });
  test.beforeAll(async ({ browser }) => {
    page = await browser.newPage({ viewport, reducedMotion: 'reduce' });
    errorMessages = collectErrorMessages(page);
    await openScenario(page, scenario, fontScale);
  });
  test.afterEach(() => expect(errorMessages).toEqual([]));
  test.afterAll(() => page.close());

  return () => page;
}

for (const scenario of ALL_SCENARIOS) {
  test.describe(scenario.name, () => {
    const getPage = openSharedPage(scenario, {
      viewport: { width: 390, height: 844 },
      fontScale: 1,
    });

    for (const colorScheme of ['light', 'dark']) {
      test(`has no axe violation in the ${colorScheme} appearance`, async () => {
        const page = getPage();
        await page.emulateMedia({ colorScheme });

        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
      });
    }
  });

  for (const fontScale of [1, 3.571]) {
    test.describe(`${scenario.name} on 320 × 568 at font scale ${fontScale}`, () => {
      const getPage = openSharedPage(scenario, {
        viewport: { width: 320, height: 568 },
        fontScale,
      });

      test('clips no text', async () => {
        expect(await getPage().evaluate(listClippedTexts)).toEqual([]);
      });

      test('has no touch target under 48 points', async () => {
        expect(await getPage().evaluate(listSmallTargets)).toEqual([]);
      });
    });
  }
}
