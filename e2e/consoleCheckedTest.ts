import { test as baseTest, expect } from '@playwright/test';

/** A Playwright test that also fails on any console error, warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        errorMessages.push(message.text());
      }
    });

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});
