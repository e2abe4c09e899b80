import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickControl } from './pageActions';

for (const fontScale of [1, 3.571]) {
  test(`a double tap on Delete leaves the confirmation open at font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto(`/history?fixture=typical&fontScale=${fontScale}`);
    await page
      .getByRole('button', { name: /^Plan,/ })
      .first()
      .click();
    const deleteButton = page.getByRole('button', { name: 'Delete check-in and plan' });
    await deleteButton.hover();
    await page.clock.pauseAt(Date.now() + 60_000);

    await deleteButton.dblclick({ delay: 100 });
    await page.clock.resume();

    await expect(page.getByRole('dialog', { name: /^Delete this/ })).toBeVisible();
  });
}

test('the second tap of a slow double tap on Save does not reach the tab bar', async ({ page }) => {
  await page.goto('/reflection?fixture=empty');
  await clickControl(page, 'radio', 'Calm');
  // A stopped clock keeps the taps within the double-tap interval on a slow machine.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page
    .getByRole('button', { name: 'Save reflection' })
    .dblclick({ delay: 100, position: { x: 140, y: 28 } });
  await page.clock.resume();

  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});
