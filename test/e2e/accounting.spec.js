import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { answering, button, field, openApp, radio, text } from '../support/browser.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { issueMany, voidInvoice } from '../support/invoices.js';
import { pdfPages } from '../support/pdf.js';
import { expect, test } from './support/test.js';

const openCentre = async () => {
  await setUpCentre();
  await setClock('2027-03-10T06:00:00Z');
  return { client: await createPerson(), staff: await createStaff() };
};

test('a month is exported as one ZIP through a fault and a stop, then a payment dated in it warns', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  const invoice = await issueInvoice(client);
  await voidInvoice(await issueInvoice(client));
  await issueMany(client, 9);
  await setClock('2027-04-02T06:00:00Z');

  // Three PDFs arrive, and each later one meets `hinder`.
  const asked = [];
  let downloads = 0;
  const third = page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().includes('token=') && (downloads += 1) === 3,
    timeout: 0,
  });
  let hinder = (route) => third.then(() => route.abort()).then(() => true);
  await page.route('**/functions/v1/invoices', async (route) => {
    if (route.request().postDataJSON().action === 'pdf') {
      if (asked.length >= 3 && (await hinder(route))) return;
      asked.push(route.request().postData());
    }
    await route.fallback();
  });
  await openApp(page, staff, '/staff/more');
  await page.getByRole('button', { name: 'Accounting export' }).click();
  await expect(text(page, 'March 2027')).toBeVisible();
  await button(page, 'Export as ZIP').click();
  await expect(page.getByRole('alert')).toBeVisible();

  let release;
  const held = new Promise((resolve) => (release = resolve));
  hinder = () => held;
  await button(page, 'Export as ZIP').click();
  await expect(text(page, '3 of 12')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(button(page, 'Export as ZIP')).toBeEnabled();
  expect(await staff.rpc('exported_months')).toEqual({});
  release();

  const downloading = page.waitForEvent('download');
  await button(page, 'Export as ZIP').click();
  const download = await downloading;
  const files = unzipSync(readFileSync(await download.path()));
  expect(download.suggestedFilename()).toBe('comptabilite-2027-03.zip');
  expect(Object.keys(files)).toHaveLength(15);
  expect(asked.filter((request) => request === asked[0])).toHaveLength(1);
  expect(Buffer.from(files['journal-2027-03.csv']).toString()).toMatch(
    /^\uFEFFDate;.*Activité.*F-2027-00011/s,
  );
  expect(Buffer.from(files['ecritures-2027-03.txt']).toString()).toMatch(/^JournalCode\t/);
  expect(Buffer.from(files['tva-2027-03.csv']).toString()).toContain(
    'net des avoirs;8,50;150,00;12,75',
  );
  expect(pdfPages(files['pdf/A-2027-00001.pdf'])[0]).toContain('Avoir N° A-2027-00001');
  await expect(text(page, 'Nothing has changed since.')).toBeVisible();

  await openApp(page, staff, `/invoices/${invoice.id}`);
  await button(page, 'Record a payment').click();
  const warning = text(page, 'This month was already exported');
  await page.locator('input[type=date]').fill('2027-03-31');
  await expect(warning).toBeVisible();
  await page.locator('input[type=date]').fill('2027-04-01');
  await expect(warning).toBeHidden();
});

test('the figures come in one request, and a screen reader has every number', async ({ page }) => {
  const { client, staff } = await openCentre();
  await bookRoom(client, { date: '2027-03-15', slot: 'DAY' });
  await setClock('2027-04-02T06:00:00Z');
  await issueInvoice(client);
  let requests = 0;
  await answering('staff_figures', (figures) => {
    requests += 1;
    for (const month of figures.revenue) month.ht_cents.parking_space = 0;
    return figures;
  })(page);
  await openApp(page, staff, '/staff/figures');

  await expect(text(page, '€60.00 this month')).toBeVisible();
  await expect(text(page, 'Parking space')).toBeVisible();
  await radio(page, 'March 2027, Rooms €100.00, Stalls €0.00').click();
  await expect(text(page, 'March 2027')).toBeVisible();
  await expect(radio(page, 'Room A, 3%: 2 of 66 open half-days')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Monday, 20%: 2 of 10 open half-days' }),
  ).toBeVisible();
  expect(requests).toBe(1);

  await button(page, 'See overdue invoices').click();
  await expect(page.getByText('F-2027-00001').filter({ visible: true })).toBeVisible();
});

test('Today names what e-invoices lack, until it is filled in', async ({ page }) => {
  const { staff } = await openCentre();
  await sql('update centre set vat_number = null where id = 1');
  await openApp(page, staff, '/staff');
  await text(page, 'To fill in: VAT number').click();
  await field(page, 'VAT number').fill('FR15901234567');
  await button(page, 'Save').click();
  await expect(text(page, 'Your invoices are not e-invoices yet')).toBeHidden();
});
