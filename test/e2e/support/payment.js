import { startProcessor } from '../../../dev/processor/index.js';
import { test } from './test.js';

// It asks for the page so as to start after the centre has been emptied.
export const testWithCards = test.extend({
  processor: async ({ page: _page }, provide) => {
    const processor = await startProcessor();
    await provide(processor);
    await processor.stop();
  },
});

/** Fills in and submits the fake processor's sheet. */
export const payWith = async (page, number) => {
  const sheet = page.frameLocator('iframe');
  await sheet.getByLabel('Card number').fill(number);
  await sheet.getByLabel('Expiry').fill('1299');
  await sheet.getByLabel('Security code').fill('123');
  await sheet.getByRole('button', { name: /^Pay €/ }).click();
};
