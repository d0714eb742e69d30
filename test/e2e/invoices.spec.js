import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { enterCard, startPaying } from '../../dev/lib/payments.js';
import { createPerson } from '../../dev/lib/people.js';
import { TEST_CARDS } from '../../dev/processor/index.js';
import { answering, button, card, openApp, recordCalls, text } from '../support/browser.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { issueMany, statusOf, voidInvoice } from '../support/invoices.js';
import { submitThroughFaults } from './support/faults.js';
import { payWith, testWithCards as test } from './support/payment.js';
import { expect } from './support/test.js';

const PAY = 'Pay €65.10';

const sheetOf = (page) => page.frameLocator('iframe');

const openInvoice = async (page) => {
  await setClock('2027-03-10T20:30:00Z');
  const client = await createPerson();
  const invoice = await issueInvoice(client);
  await openApp(page, client, '/invoices');
  await page.getByRole('button', { name: invoice.number }).click();
  return { client, invoice };
};

test('acceptance 8: a declined card shows its reason, and a valid one shows Paid with a reference', async ({
  page,
  processor,
}) => {
  const { invoice } = await openInvoice(page);
  await button(page, PAY).click();
  await payWith(page, TEST_CARDS.decline);
  await expect(page.getByRole('alert')).toContainText('insufficient funds');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await statusOf(invoice)).toBe('unpaid');

  await button(page, PAY).click();
  await payWith(page, TEST_CARDS.success);
  await expect(text(page, 'Paid on 11 Mar 2027')).toBeVisible();
  await expect(text(page, `Reference ${processor.books().charges[0].reference}`)).toBeVisible();
  await expect(button(page, PAY)).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(text(page, 'You are up to date')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Invoices', exact: true })).toBeVisible();
});

test('acceptance 11: offline, Invoices shows the cached list with a banner, and Pay is disabled', async ({
  page,
  processor: _processor,
}) => {
  const { invoice } = await openInvoice(page);
  await expect(button(page, PAY)).toBeEnabled();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await page.getByRole('button', { name: invoice.number }).click();
  await expect(button(page, PAY)).toBeDisabled();
});

test('after a restart with the server down, the saved list shows', async ({ page }) => {
  const { invoice } = await openInvoice(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('my_invoices'));
  await page.route('**/rest/v1/**', (route) => route.abort());
  // A copy under a second old would not be refreshed at all.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.goto('/invoices');
  await expect(text(page, 'Showing the last saved copy')).toBeVisible();
  await expect(text(page, invoice.number)).toBeVisible();
});

test('faults while starting, a silent bank and a closed sheet never leave an invoice stuck', async ({
  page,
  processor,
}) => {
  await openInvoice(page);
  await submitThroughFaults(page, { request: 'payments', submit: button(page, PAY) });
  await button(sheetOf(page), PAY).click();
  await expect(text(sheetOf(page), 'Enter the card’s 16 digits.')).toBeVisible();
  await payWith(page, TEST_CARDS.timeout);
  await expect(text(sheetOf(page), 'Your bank did not answer')).toBeVisible();
  await expect(text(page, 'Processing')).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'Unpaid')).toBeVisible();

  await button(page, PAY).click();
  await payWith(page, TEST_CARDS.lateNotice);
  await expect(text(sheetOf(page), 'Payment accepted')).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'Paid on 11 Mar 2027')).toBeVisible();
  expect(processor.books().charges).toHaveLength(1);
});

test('paying on a second phone closes the first one’s sheet, and both show Paid', async ({
  page,
  secondPhone,
  processor,
}) => {
  const { client, invoice } = await openInvoice(page);
  await button(page, PAY).click();
  await expect(sheetOf(page).getByLabel('Card number')).toBeVisible();

  await openApp(secondPhone, client, `/invoices/${invoice.id}`);
  await button(secondPhone, PAY).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await payWith(secondPhone, TEST_CARDS.success);
  for (const phone of [page, secondPhone]) {
    await expect(text(phone, 'Paid on 11 Mar 2027')).toBeVisible();
  }
  expect(processor.books().charges).toHaveLength(1);
});

test('reopened with no card entered, an invoice asks the processor and is unpaid again', async ({
  page,
  processor: _processor,
}) => {
  await openInvoice(page);
  await button(page, PAY).click();
  await expect(sheetOf(page).getByLabel('Card number')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Unpaid')).toBeVisible();
  await expect(page.getByText('Waiting for the bank')).toHaveCount(0);
});

test('a decline that comes while the bank was deciding replaces “being confirmed”', async ({
  page,
  processor,
}) => {
  const client = await createPerson();
  const invoice = await issueInvoice(client);
  const session = await startPaying(client, invoice);
  processor.keepDeciding(session.attemptId);

  await openApp(page, client, `/invoices/${invoice.id}`);
  await expect(page.getByText('Waiting for the bank')).toBeVisible();
  await button(page, PAY).click();
  await expect(page.getByRole('alert')).toContainText('being confirmed');

  await enterCard(session, TEST_CARDS.decline);
  await expect(page.getByRole('alert')).toContainText('insufficient funds');
  await expect(page.getByText('Waiting for the bank')).toHaveCount(0);
});

test('Invoices shows a kind, a status, a method and a cause that it has never seen', async ({
  page,
}) => {
  const novel = { kind: 'locker', status: 'in_dispute' };
  const money = { id: 1, amount_cents: 100, share_cents: 100, paid_at: '2027-03-11' };
  await answering('my_invoices', (reply) => ({
    ...reply,
    items: [{ ...reply.items[0], ...novel }],
  }))(page);
  await answering('invoice_detail', (reply) => ({
    ...reply,
    ...novel,
    subject_id: reply.id,
    payments: [{ ...money, method: 'voucher' }],
    refunds: [{ ...money, id: 2, cause: 'good_will' }],
  }))(page);

  await openInvoice(page);
  for (const words of ['In dispute', 'Voucher', 'Good will'])
    await expect(text(page, words)).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'In dispute')).toBeVisible();
});

test('with no processor, Pay gives way to the bank details', async ({ page }) => {
  await setUpCentre();
  await openInvoice(page);
  await expect(text(page, 'FR76 3000 6000 0112 3456 7890 189')).toBeVisible();
  await expect(button(page, PAY)).toHaveCount(0);
});

test('a room’s invoice leads to its booking', async ({ page }) => {
  const client = await createPerson();
  const booking = await bookRoom(client);
  await openApp(page, client, `/invoices/${booking.invoice.id}`);
  await button(page, 'See the booking').click();
  await expect(text(page, 'Room A')).toBeVisible();
});

test('each screen takes one request, and a credit note opens and saves as a PDF', async ({
  page,
}) => {
  await setClock('2027-03-10T06:00:00Z');
  const client = await createPerson();
  const invoice = await issueInvoice(client);
  await voidInvoice(invoice);
  const calls = recordCalls(page);
  await openApp(page, client, '/invoices');
  await button(page, 'See all invoices').click();
  await page.getByRole('button', { name: invoice.number }).click();
  await page.getByRole('button', { name: 'Open the credit note' }).click();

  const download = page.waitForEvent('download');
  await button(page, 'Save or share').click();
  expect((await download).suggestedFilename()).toBe('A-2027-00001.pdf');
  expect(calls.filter((name) => name !== 'home')).toEqual([
    'my_invoices',
    'my_invoices',
    'invoice_detail',
    'invoices',
  ]);
});

test('a client with 2,500 invoices scrolls to the last, with few rows mounted', async ({
  page,
}) => {
  test.slow();
  const client = await createPerson();
  await issueMany(client, 2500);
  await openApp(page, client, '/invoices');
  await expect(text(page, '€27,125.00')).toBeVisible();

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await text(page, 'Service 2500').count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(await page.getByText(/^Service \d+$/).count()).toBeLessThan(100);
});
