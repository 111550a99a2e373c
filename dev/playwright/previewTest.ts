import { test as baseTest, expect } from '@playwright/test';

/** A test that fails on a console error, an uncaught error or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        errors.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    // The fault of a scenario is an expected error.
    expect(errors.filter((error) => !error.includes('because fault is'))).toEqual([]);
  },
});
