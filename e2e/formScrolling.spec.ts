import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickButtons, clickControl } from './pageActions';

test('an incomplete baseline scrolls to the first unrated item', async ({ page }) => {
  await page.goto('/monitor?fixture=empty');
  for (const itemLabel of ['Fatigue', 'Nausea', 'Concentration']) {
    await clickControl(page, 'radio', new RegExp(`^${itemLabel}, 0`));
  }

  await clickButtons(page, 'Save baseline');

  await expect(page.getByRole('radiogroup', { name: 'Pain' })).toBeInViewport({ ratio: 0.9 });
});

for (const path of [
  '/monitor/baseline',
  '/monitor/entry',
  '/monitor/question',
  '/activities/new',
  '/settings/preferences',
  '/settings/contact',
]) {
  test(`Save on ${path} is wholly reachable at the largest text on 320 × 568`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`${path}?fixture=typical&fontScale=3.571`);
    const saveButton = page.getByRole('button', { name: /^Save / });

    await expect(async () => {
      await saveButton.scrollIntoViewIfNeeded();
      await expect(saveButton).toBeInViewport({ ratio: 0.99, timeout: 500 });
    }).toPass();
  });
}
