import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickButtons, clickControl } from './pageActions';

for (const [reducedMotion, isAnimated] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`selection, swap and sheets ${isAnimated ? 'animate' : 'do not animate'} with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.addInitScript(() => {
      window.hasAnimated = false;
      document.addEventListener('animationstart', () => {
        window.hasAnimated = true;
      });
    });
    await page.goto('/check-in?fixture=empty');

    await clickControl(page, 'radio', /A little/);
    await clickButtons(page, 'Show my plan', /^Swap/, /^Start/, 'Partly done', 'Save');

    expect(await page.evaluate(() => window.hasAnimated)).toBe(isAnimated);
  });
}
