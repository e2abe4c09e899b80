import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickButtons, clickControl, fillField } from './pageActions';

for (const { width, height, fontScale } of [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 3.571 },
]) {
  test(`a first day survives a reload at ${width} × ${height}, font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto(`/?fontScale=${fontScale}`);
    await clickButtons(page, 'I understand', 'Save and continue', 'Check in');
    await clickControl(page, 'radio', /A little/);
    await clickButtons(page, 'Show my plan', /^Start /, 'Partly done', 'Save', 'Reflect');
    await clickControl(page, 'radio', 'Calm');
    await fillField(page, 'Anything you want to write down', 'A gentle start');
    await clickButtons(page, 'Save reflection');
    await page.getByText('Reflection saved').waitFor();

    await page.reload();
    await clickButtons(page, 'Back');
    await clickControl(page, 'tab', 'History');

    await expect(
      page.getByRole('button', { name: /gentle start|Partly done|^Plan,|^Check-in,/ }),
    ).toHaveCount(4);
  });
}

test('the selected fixture is loaded once, so a reload keeps later changes', async ({ page }) => {
  await page.goto('/?fixture=typical');
  await clickButtons(page, 'Log today', /^Same as last entry/, 'Save entry');
  await page.getByText('Entry saved').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit today' })).toBeVisible();
});

test('a draft survives a reload within its debounce interval', async ({ page }) => {
  await page.goto('/reflection?fixture=empty');
  await page.getByRole('textbox').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await fillField(page, 'Anything you want to write down', 'Half a thought');

  await page.reload();
  await page.clock.resume();

  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
});
