import { test as base, expect } from '@playwright/test';

import { emptyCentre } from '../../../dev/lib/database.js';

/** Each test starts from an empty centre, and fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    await emptyCentre();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
