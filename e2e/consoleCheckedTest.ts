import { test as baseTest, expect } from '@playwright/test';

/** Returns an array that receives each console error, warning and uncaught exception of `page`. */
export function collectErrorMessages(page) {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      errorMessages.push(message.text());
    }
  });
  return errorMessages;
}

/** A Playwright test that also fails when its page logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = collectErrorMessages(page);

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});
