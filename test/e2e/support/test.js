import { test as base, expect } from '@playwright/test';

import { emptyCentre } from '../../../dev/lib/database.js';
import { recordFaults } from '../../support/browser.js';

/** Each test starts from an empty centre, and fails on an uncaught error or a missing text. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    await emptyCentre();
    const faults = recordFaults(page);
    await provide(page);
    expect(faults).toEqual([]);
  },

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const faults = recordFaults(page);
    await provide(page);
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
