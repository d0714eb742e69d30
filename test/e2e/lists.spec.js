import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { card, openApp, tab } from '../support/browser.js';
import { issueInvoice } from '../support/fixtures.js';
import { expect, test } from './support/test.js';

const BADGES_EVERY_MS = 45_000;

test('an open list follows its badge, when it is empty and past its first page', async ({
  page,
}) => {
  const [client, staff] = [await createPerson(), await createStaff()];
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/my_invoices'), openApp(page, client, '/invoices')]);

  const invoices = [];
  for (let day = 1; day <= 32; day += 1)
    invoices.push(await issueInvoice(client, { dueInDays: day }));
  await page.clock.fastForward(BADGES_EVERY_MS);
  await expect(tab(page, 'Invoices')).toHaveAccessibleName('Invoices, 32 unpaid');
  await card(page, invoices[0].number).hover();

  const [kept, paid] = invoices.slice(-2);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(card(page, paid.number)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await payInvoice(staff, paid);
  await page.clock.fastForward(BADGES_EVERY_MS);
  await expect(tab(page, 'Invoices')).toHaveAccessibleName('Invoices, 31 unpaid');
  await expect(card(page, paid.number)).toHaveCount(0);
  await expect(card(page, kept.number)).toBeInViewport();
});
