import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickButtons, waitUntilRendered } from './pageActions';

test('content scrolled to its end does not move when a message closes', async ({ page }) => {
  await page.goto('/monitor/entry?fixture=typical');
  await clickButtons(page, /^Same as last entry/);
  await waitUntilRendered(page);
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await notesField.evaluate((element) => element.scrollIntoView());
  const expectedBounds = await notesField.boundingBox();

  await clickButtons(page, 'Dismiss message');

  expect(await notesField.boundingBox()).toEqual(expectedBounds);
});
