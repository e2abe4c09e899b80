import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/history?fixture=typical');
  const { x, y, width } = await page
    .getByRole('button', { name: /^Monitor entry/ })
    .first()
    .boundingBox();

  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 12 });
  await page.mouse.up();
});

test('swiping a History row asks before deleting', async ({ page }) => {
  await expect(page.getByRole('dialog', { name: 'Delete this entry?' })).toBeVisible();
});

test('swiping a History row does not open its record', async ({ page }) => {
  await page.getByRole('dialog').waitFor();

  await expect(page).toHaveURL('/history');
});
