import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './consoleCheckedTest';
import { clickButtons, fillField, pickFile } from './pageActions';

async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButtons(page, 'Settings', /^Export backup/),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('records survive export, delete all, import and a reload', async ({ page }) => {
  await page.goto('/?fixture=typical');
  const backupText = await downloadBackup(page);

  await clickButtons(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await clickButtons(page, 'Delete all', 'I understand', 'Skip for now', 'Settings');
  await pickFile(page, /^Import backup/, backupText);
  await clickButtons(page, 'Replace all', 'Back');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await page.reload();

  expect(JSON.parse(await downloadBackup(page))).toEqual({
    ...JSON.parse(backupText),
    exportedAt: expect.any(String),
  });
});
