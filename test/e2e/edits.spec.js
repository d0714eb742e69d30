import { setUpCentre } from '../../dev/demo/centre.js';
import { one, sql } from '../../dev/lib/database.js';
import {
  addPaperContract,
  approveFile,
  createFile,
  uploadContract,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { button, card, chooseFile, field, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { chooseClient } from '../support/clients.js';
import { createRoom } from '../support/fixtures.js';
import { createEvent } from '../support/popup.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

const abandon = async (page, exit = 'Close') => {
  await button(page, exit).click();
  await button(page, 'Discard changes').click();
};

const save = async (page, values = {}) => {
  await fillIn(page, values);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
};

test('Centre settings keep neither an abandoned rate nor an old one, and show a clash', async ({
  page,
}) => {
  const terms = () => one('select vat_rate_bp as rate, payment_days as days from centre');
  const open = () => card(page, 'Billing terms').click();
  await setUpCentre();
  await openApp(page, await createStaff(), '/staff/settings');
  await open();
  await field(page, 'VAT rate').fill('20');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'VAT rate')).toHaveValue('20');
  await abandon(page);

  await open();
  await expect(field(page, 'VAT rate')).toHaveValue('8.5');
  await sql('update centre set vat_rate_bp = 210');
  await save(page, { 'Time to pay': '15' });
  expect(await terms()).toEqual({ rate: 210, days: 15 });

  await open();
  await field(page, 'VAT rate').fill('10');
  await sql('update centre set vat_rate_bp = 550');
  await button(page, 'Save').click();
  await expect(text(page, 'Changed meanwhile to “5.5”. You entered “10”.')).toBeInViewport();
  expect(await terms()).toEqual({ rate: 550, days: 15 });
  await save(page);
  expect(await terms()).toEqual({ rate: 1000, days: 15 });
});

test('a room’s abandoned edit is gone, a killed one is marked, and neither undoes a colleague’s', async ({
  page,
}) => {
  await setUpCentre();
  await createRoom();
  await openApp(page, await createStaff(), '/staff/rooms');
  await card(page, 'Room A').click();
  await field(page, 'Full-day price').fill('10');
  await page.getByRole('checkbox', { name: 'Published' }).click();
  await abandon(page, 'Back');

  await card(page, 'Room A').click();
  await field(page, 'Capacity').fill('12');
  await sql('update rooms set price_half_day_cents = 7000');
  await save(page);
  expect(await one('select * from rooms')).toMatchObject({
    capacity: 12,
    active: true,
    price_half_day_cents: 7000,
    price_day_cents: 10000,
  });

  await card(page, 'Room A').click();
  await field(page, 'Full-day price').fill('110');
  await sql('update rooms set price_day_cents = 12000');
  await page.reload();
  await expect(text(page, 'Draft restored')).toBeInViewport();
  await button(page, 'Save').click();
  await expect(text(page, 'Changed meanwhile to “120.00”. You entered “110”.')).toBeInViewport({
    ratio: 1,
  });
  await button(page, 'Discard').click();
  await expect(field(page, 'Full-day price')).toHaveValue('120.00');
});

test('a market keeps the dates that a colleague gave it, not those that were abandoned', async ({
  page,
}) => {
  await startOnMonday();
  const { id } = await createEvent({ apply_deadline: '2040-03-25T18:00:30+04:00' });
  await openApp(page, await createStaff(), `/staff/events/${id}`);
  await button(page, 'Edit the event').click();
  await field(page, 'Last day').fill('2040-04-30');
  await abandon(page);

  await button(page, 'Edit the event').click();
  await sql(
    `update popup_events set end_date = '2040-04-08', apply_deadline = '2040-03-27T10:00Z'`,
  );
  await save(page, { Title: 'Night market' });
  expect(await one('select title, end_date, apply_deadline::date from popup_events')).toEqual({
    title: 'Night market',
    end_date: '2040-04-08',
    apply_deadline: '2040-03-27',
  });
});

test('a file picked by mistake does not replace a document at its next edit', async ({ page }) => {
  const client = await createPerson();
  const { file_key: key } = await addDocument(client, { name: 'Lease' });
  await openApp(page, client, '/documents');
  await button(page, 'Edit Lease').click();
  await chooseFile(page, { name: 'wrong.pdf', buffer: await samplePdf() });
  await text(page, 'wrong.pdf').waitFor();
  await abandon(page);

  await button(page, 'Edit Lease').click();
  await save(page, { Name: 'Office lease' });
  expect(await one('select name, file_key as key from documents')).toEqual({
    name: 'Office lease',
    key,
  });
});

test('a contract that a colleague has just stored is replaced only at a second press', async ({
  page,
}) => {
  await setUpCentre();
  const [client, staff] = [await createPerson(), await createStaff()];
  const sendOver = async (file, opener, submit, storeTheirs) => {
    const stored = async () =>
      (await staff.rpc('domiciliation_file', { p_file_id: file.id })).contract_pdf_key;
    await openApp(page, staff, `/staff/domiciliation/${file.id}`);
    await card(page, opener).click();
    await chooseFile(page, { name: 'Mine.pdf', buffer: await samplePdf() });
    await text(page, 'Mine.pdf').waitFor();
    const { contract_pdf_key: theirs } = await storeTheirs(file);
    await button(page, submit).click();
    await expect(text(page, 'Someone changed this while you were editing.')).toBeVisible();
    expect(await stored()).toBe(theirs);
    await button(page, submit).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await stored()).not.toBe(theirs);
  };

  await sendOver(
    await createFile('submitted', { client, staff }),
    'Approve',
    'Send for signature',
    (file) => approveFile(staff, file),
  );
  await sendOver(
    await addPaperContract(staff, client),
    'Attach the paper contract',
    'Save',
    async (file) =>
      staff.rpc('attach_paper_copy', {
        p_file_id: file.id,
        p_key: await uploadContract(staff, file),
      }),
  );
});

test('a phone number saved while refreshes fail outlives an edit of the name', async ({ page }) => {
  await openApp(page, await createPerson(), '/account');
  await card(page, 'Name and phone').click();
  await page.route('**/rpc/home', (route) => route.abort());
  await save(page, { Phone: '0692 12 34 56' });

  await card(page, 'Name and phone').click();
  await expect(field(page, 'Phone')).toHaveValue('+262 692 12 34 56');
  await save(page, { 'Full name': 'Zoé Técher' });
  expect(await one('select full_name, phone from profiles')).toEqual({
    full_name: 'Zoé Técher',
    phone: '+262692123456',
  });
});

test('the client and the slot just tapped beat a draft', async ({ page }) => {
  await setUpCentre();
  await startOnMonday();
  await Promise.all([createRoom(), createPerson({ full_name: 'Yanis Boyer' })]);
  await openApp(page, await createStaff(), `/staff/clients/${(await createPerson()).id}`);
  await card(page, 'New invoice').click();
  await field(page, 'Description').fill('Copies');
  await button(page, 'Camille Hoarau, change client').click();
  await card(page, 'Yanis Boyer').click();
  await button(page, 'Back').click();
  await card(page, 'New invoice').click();
  await expect(button(page, 'Camille Hoarau, change client')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Copies');
  await button(page, 'Discard').click();
  await expect(field(page, 'Description')).toHaveValue('');

  await page.goto('/staff/agenda?date=2040-03-08');
  await button(page, 'Book Room A, Afternoon').click();
  await chooseClient(page, 'Yanis');
  await radio(page, 'Full day').click();
  await button(page, 'Close').click();
  await button(page, 'Book Room A, Afternoon').click();
  await expect(radio(page, 'Afternoon')).toBeChecked();
  await expect(card(page, 'Yanis Boyer')).toHaveCount(0);
});
