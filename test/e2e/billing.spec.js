import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { payByCard } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { button, field, openApp, text } from '../support/browser.js';
import { chooseClient } from '../support/clients.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { owedRefund } from '../support/invoices.js';
import { submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const openCentre = async () => {
  await setUpCentre();
  await setClock('2027-03-10T06:00:00Z');
  return { client: await createPerson(), staff: await createStaff() };
};

const fillLine = async (page, label, qty, price) => {
  await field(page, 'Description').last().fill(label);
  await field(page, 'Quantity').last().fill(qty);
  await field(page, 'Price excl. VAT').last().fill(price);
};

test('a new invoice shows live totals, outlives a restart and is issued once through faults', async ({
  page,
}) => {
  const { staff } = await openCentre();
  await openApp(page, staff, '/staff/invoices/new');
  await fillLine(page, 'Café', '3', '1');
  await expect(text(page, '€3.00 + VAT €0.26')).toBeVisible();
  await button(page, 'Add a line').click();
  await fillLine(page, 'Erreur', '1', '99');
  await button(page, 'Add a line').click();
  await fillLine(page, 'Copies', '40', '0,25');
  await button(page, 'Remove line 2').click();
  await expect(text(page, '€13.00 + VAT €1.11')).toBeVisible();

  await field(page, 'Due date').scrollIntoViewIfNeeded();
  await button(page, 'Review').click();
  await expect(text(page, 'Choose the client to invoice.')).toBeInViewport();
  await chooseClient(page, 'Camille');
  await page.reload();
  await button(page, 'Review').click();
  await submitThroughFaults(page, {
    request: 'v1/invoices',
    submit: button(page, 'Issue the invoice'),
  });
  await expect(text(page, 'Due 9 Apr 2027')).toBeVisible();
  expect(await sql('select lines, total_ttc_cents from invoices')).toEqual([
    {
      lines: [
        { label: 'Café', qty: 3, unitCents: 100 },
        { label: 'Copies', qty: 40, unitCents: 25 },
      ],
      total_ttc_cents: 1411,
    },
  ]);

  await page.goto('/staff/invoices/new');
  await expect(field(page, 'Description')).toHaveValue('');
});

test('a discount cannot exceed the rest, and a total that changed is confirmed again', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  await openApp(page, staff, `/staff/invoices/new?userId=${client.id}&label=Salle&unitCents=6000`);
  await button(page, 'Add a discount').click();
  const discount = field(page, 'Amount excl. VAT');
  await discount.fill('−66');
  await expect(text(page, 'The discounts exceed the other lines.')).toBeVisible();
  await expect(button(page, 'Review')).toBeDisabled();
  await discount.fill('6');
  await expect(text(page, '€54.00 + VAT €4.59')).toBeVisible();

  await button(page, 'Review').click();
  await sql('update centre set vat_rate_bp = 2000');
  await button(page, 'Issue the invoice').click();
  await expect(page.getByRole('alert')).toContainText('the total is now €64.80');
  await expect(text(page.getByRole('dialog'), '€64.80')).toBeVisible();
  await button(page, 'Issue the invoice').click();
  await expect(text(page, 'Due 9 Apr 2027')).toBeVisible();
  expect(await sql('select total_ttc_cents from invoices')).toEqual([{ total_ttc_cents: 6480 }]);
});

test('New invoice asks for the centre’s identity first', async ({ page }) => {
  await openApp(page, await createStaff(), '/staff/invoices/new');
  await expect(button(page, 'Open the settings')).toBeVisible();
  await expect(button(page, 'Review')).toHaveCount(0);
});

test('with no processor, staff settle, void and refund an invoice, each once through faults', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  const invoice = await issueInvoice(client);
  await openApp(page, staff, '/staff/invoices');
  await page.getByRole('button', { name: invoice.number }).click();

  await button(page, 'Record a payment').click();
  await field(page, 'Reference').fill('VIR 4471');
  await submitThroughFaults(page, {
    request: 'record_payment',
    submit: button(page, 'Record €65.10'),
    kept: () => expect(field(page, 'Reference')).toHaveValue('VIR 4471'),
  });
  await expect(text(page, 'Reference VIR 4471')).toBeVisible();

  await button(page, 'Void this invoice').click();
  await field(page, 'Reason').fill('Doublon');
  await submitThroughFaults(page, {
    request: 'v1/invoices',
    submit: button(page, 'Issue the credit note'),
    kept: () => expect(field(page, 'Reason')).toHaveValue('Doublon'),
  });
  await expect(text(page, 'The centre will refund €65.10')).toBeVisible();

  await page.goto('/staff/refunds');
  await button(page, 'Mark as refunded').click();
  await submitThroughFaults(page, {
    request: 'record_refund',
    submit: button(page, 'Record €65.10'),
  });
  await expect(text(page, 'No refund to make')).toBeVisible();
  for (const table of ['payments', 'credit_notes', 'refunds where refunded_at is not null']) {
    expect(await countRows(table)).toBe(1);
  }
});

test('a card payment is refunded once through faults', async ({ page }) => {
  const { client, staff } = await openCentre();
  await withProcessor(async ({ books }) => {
    await owedRefund(client, (invoice) => payByCard(client, invoice));
    await openApp(page, staff, '/staff/refunds');
    await button(page, 'Refund').click();
    await submitThroughFaults(page, {
      request: 'cancellations',
      submit: button(page, 'Refund to the card'),
    });
    await expect(text(page, 'No refund to make')).toBeVisible();
    await page.getByRole('tab', { name: 'Made' }).click();
    await expect(text(page, 'Refunded 10 Mar 2027')).toBeVisible();
    expect(books().refunds).toHaveLength(1);
  });
});

test('staff find the overdue invoices and search them all', async ({ page }) => {
  const { client, staff } = await openCentre();
  const [late, onTime] = [
    await issueInvoice(client, { dueInDays: 5 }),
    await issueInvoice(client, { dueInDays: 60 }),
  ];
  await setClock('2027-04-02T06:00:00Z');
  await openApp(page, staff, '/staff/invoices?filter=overdue');
  await expect(text(page, late.number)).toBeVisible();
  await expect(text(page, onTime.number)).toHaveCount(0);

  await page.getByRole('tab', { name: 'All' }).click();
  await field(page, 'Number or client').fill('00002');
  await expect(text(page, late.number)).toHaveCount(0);
  await expect(text(page, onTime.number)).toBeVisible();
});
