import type { Page } from '@playwright/test';

type AccessibleName = string | RegExp;

export async function clickControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: AccessibleName,
): Promise<void> {
  // An open sheet is last in the document, after any control of the same name behind it.
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function clickButtons(page: Page, ...names: AccessibleName[]): Promise<void> {
  for (const name of names) {
    await clickControl(page, 'button', name);
  }
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function pickDate(
  page: Page,
  buttonName: AccessibleName,
  date: string,
): Promise<void> {
  await clickButtons(page, buttonName);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await clickButtons(page, 'Choose');
}

export async function pickFile(
  page: Page,
  buttonName: AccessibleName,
  text: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButtons(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

const STABILITY_INTERVAL_MS = 250;

/** Waits until deferred fields and virtualized lists have stopped changing the document. */
export async function waitUntilRendered(page: Page): Promise<void> {
  let previousContent;
  let content = await page.content();
  while (content !== previousContent) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    previousContent = content;
    content = await page.content();
  }
}
