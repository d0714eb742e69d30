import { sql } from '../../dev/lib/database.js';
import { payByCard, payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { TEST_CARDS } from '../../dev/processor/index.js';
import { button, openApp, tab, text } from '../support/browser.js';
import { issueInvoices, refundsOwed, statusOf, voidInvoice } from '../support/invoices.js';
import { submitThroughFaults } from './support/faults.js';
import { payWith, testWithCards as test } from './support/payment.js';
import { expect } from './support/test.js';

test('ten invoices are one charge, in 3 taps from Home plus the card', async ({
  page,
  processor,
}) => {
  const client = await createPerson();
  const [first] = await issueInvoices(client, 10);
  await openApp(page, client, '/');

  await tab(page, 'Invoices').click();
  await button(page, 'Pay all').click();
  await button(page, 'Pay €651.00').click();
  await payWith(page, TEST_CARDS.success);

  await expect(text(page, 'Payment received, thank you')).toBeVisible();
  const { charges } = processor.books();
  expect(charges).toMatchObject([{ amountCents: 65100 }]);
  await expect(text(page, `Reference ${charges[0].reference}`)).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'You are up to date')).toBeVisible();

  await page.goto(`/invoices/${first.id}`);
  await expect(page.getByText('Part of a payment of €651.00')).toBeVisible();
});

test('an unticked invoice is left out, and one cancelled under the sheet is owed back', async ({
  page,
  processor: _processor,
}) => {
  const client = await createPerson();
  const invoices = await issueInvoices(client, 3);
  await openApp(page, client, '/pay');
  await page.getByRole('checkbox', { name: invoices[0].number }).click();

  await button(page, 'Pay €130.20').click();
  await payWith(page, TEST_CARDS.decline);
  await expect(page.getByRole('alert')).toContainText('insufficient funds');

  await button(page, 'Pay €130.20').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await voidInvoice(invoices[1]);
  await payWith(page, TEST_CARDS.success);
  await expect(page.getByText('€65.10 was no longer due')).toBeVisible();
  expect(await Promise.all(invoices.map(statusOf))).toEqual(['unpaid', 'void', 'paid']);
});

test('staff make 27 refunds in 3 taps, each once through faults', async ({ page, processor }) => {
  await sql('update private.payment_processor set desk_payments = true');
  const [client, staff] = [await createPerson(), await createStaff()];
  const invoices = await issueInvoices(client, 27);
  await payByCard(client, invoices.slice(2));
  for (const invoice of invoices.slice(0, 2)) await payInvoice(staff, invoice);
  for (const invoice of invoices) await voidInvoice(invoice);

  await openApp(page, staff, '/staff/refunds');
  await button(page, 'Refund all').click();
  await submitThroughFaults(page, {
    request: 'cancellations',
    submit: button(page, 'Refund to the cards'),
  });
  await expect(text(page, 'Paid by card')).toHaveCount(0);
  await submitThroughFaults(page, {
    request: 'record_refunds',
    submit: button(page, 'Mark all as refunded'),
  });

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect([processor.books().refunds.length, await refundsOwed()]).toEqual([25, []]);
});
