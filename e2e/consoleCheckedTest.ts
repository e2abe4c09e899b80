import { test as baseTest, expect } from '@playwright/test';

/** A Playwright test that also fails on any console error, warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
