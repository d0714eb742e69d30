import { setClock } from '../../dev/lib/database.js';
import { recordPayment } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { button, card, field, openApp, text } from '../support/browser.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { balancesOf, issueInvoices } from '../support/invoices.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const openCentre = async () => {
  await setClock('2027-03-10T06:00:00Z');
  const [client, staff] = [await createPerson(), await createStaff()];
  return { client, staff, invoices: await issueInvoices(client, 2) };
};

test('100.00 against two invoices leaves 30.20, and reversing it alerts the client', async ({
  page,
  secondPhone,
}) => {
  const { client, staff, invoices } = await openCentre();
  await openApp(page, staff, `/invoices/${invoices[1].id}`);
  await button(page, 'Record a payment').click();
  await button(page, 'Add another invoice').click();
  await page.getByRole('checkbox', { name: invoices[0].number }).click();
  await expect(field(page, 'Amount received')).toHaveValue('130.20');
  await confirmThroughFaults(page, 'record_payment', 'Record €100.00', {
    'Amount received': '100',
  });

  await expect(text(page, 'Part paid')).toBeVisible();
  await expect(text(page, '€30.20 left to pay')).toBeVisible();
  expect(await balancesOf(invoices)).toEqual([0, 3020]);

  await button(page, 'Reverse').click();
  await confirmThroughFaults(page, 'reverse_payment', 'Reverse the payment', { Reason: 'Impayé' });
  await expect(page.getByText('Reversed on 10 Mar 2027: Impayé')).toBeVisible();
  expect(await balancesOf(invoices)).toEqual([6510, 6510]);

  await openApp(secondPhone, client, '/');
  await expect(card(secondPhone, 'A payment was cancelled')).toBeVisible();
});

test('staff are asked again when a colleague has just recorded the same money', async ({
  page,
}) => {
  const { staff, invoices } = await openCentre();
  await openApp(page, staff, `/invoices/${invoices[0].id}`);
  await button(page, 'Record a payment').click();
  await recordPayment(await createStaff(), invoices[0], 6510);

  await button(page, 'Record €65.10').click();
  await expect(page.getByRole('alert')).toContainText(
    'someone may have just recorded this payment',
  );
  await expect(page.getByText('€65.10 is not due')).toBeVisible();
  expect(await countRows('payments')).toBe(1);
});

test('with cards on, staff read why they cannot record a payment, and can still e-mail the invoice', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  await withProcessor(async () => {
    await openApp(page, staff, `/invoices/${(await issueInvoice(client)).id}`);
    await expect(page.getByText('only the client’s card can settle this invoice')).toBeVisible();
    await expect(card(page, 'Record a payment')).toHaveCount(0);

    const queued = await countRows('private.outbox');
    await button(page, 'E-mail this invoice').click();
    await confirmThroughFaults(page, 'email_invoice', 'Send');
    expect(await countRows('private.outbox')).toBe(queued + 1);
  });
});

test('staff remind one client, then all the others', async ({ page }) => {
  const { staff } = await openCentre();
  await issueInvoice(await createPerson(), { dueInDays: 31 });
  await setClock('2027-04-12T06:00:00Z');
  await openApp(page, staff, '/staff/invoices');
  await card(page, 'Reminders, 3 overdue').click();

  await submitThroughFaults(page, {
    request: 'remind_clients',
    submit: button(page, 'Remind').first(),
  });
  await expect(text(page, 'Last reminded 12 Apr 2027')).toHaveCount(1);
  await button(page, 'Remind all').click();
  await button(page, 'Send the reminders').click();
  await expect(text(page, 'Last reminded 12 Apr 2027')).toHaveCount(2);
  expect(await countRows(`private.outbox where kind = 'invoice_overdue'`)).toBe(2);
});
