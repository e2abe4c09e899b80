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

test('swiping a History row asks before deleting', async ({ page }) => {
  await page.goto('/history?fixture=typical');
  const { x, y, width } = await page
    .getByRole('button', { name: /^Monitor entry/ })
    .first()
    .boundingBox();

  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Delete this entry?' })).toBeVisible();
  await expect(page).toHaveURL('/history');
});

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
