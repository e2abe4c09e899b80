import type { Page } from '@playwright/test';

import { getStorageKey, type CollectionName, type Collections } from '@/lib/storage/collections';

import { waitUntilRendered } from '../pageActions';

export const SCENARIO_DATE = '2027-03-09';

/** One state of one screen. The screenshots and the accessibility tests open each of them. */
export type Scenario = {
  name: string;
  url: string;
  /** A string is stored as it is, which makes that collection unreadable. */
  collections: { [Name in CollectionName]?: Collections[Name] | string };
  /** The local time on SCENARIO_DATE. */
  time?: string;
  /** Runs in the page before the app starts. */
  initScript?: () => void;
  interact?: (page: Page) => Promise<unknown>;
};

export const DISPLAY_VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 2 },
  {
    name: 'largest-text',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    fontScale: 3.571,
  },
] as const;

export async function openScenario(page: Page, scenario: Scenario, fontScale = 1): Promise<void> {
  const rows = Object.entries(scenario.collections).map(([name, value]) => ({
    key: getStorageKey(name as CollectionName),
    text: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  await page.addInitScript(
    (storedRows) => storedRows.forEach(({ key, text }) => localStorage.setItem(key, text)),
    rows,
  );
  if (scenario.initScript) {
    await page.addInitScript(scenario.initScript);
  }
  await page.clock.setFixedTime(`${SCENARIO_DATE}T${scenario.time ?? '09:41'}Z`);
  await page.goto(`${scenario.url}${scenario.url.includes('?') ? '&' : '?'}fontScale=${fontScale}`);
  await page.getByRole('heading').first().waitFor();
  await scenario.interact?.(page);
  await waitUntilRendered(page);
}
