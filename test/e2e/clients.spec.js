import { setUpCentre } from '../../dev/demo/centre.js';
import { dayFromToday, one, sql } from '../../dev/lib/database.js';
import { createPerson, createRecord, createStaff, PASSWORD } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import { codeSentBy } from '../support/authCodes.js';
import {
  button,
  card,
  chooseFile,
  field,
  openApp,
  recordCalls,
  tab,
  text,
} from '../support/browser.js';
import { countRows, createRoom, issueInvoice } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

test('staff find a client, see what they owe in one request and make them staff through faults', async ({
  page,
}) => {
  await issueInvoice(await createPerson({ full_name: 'Seán', company_name: 'O’Neil, 50% Bio' }), {
    dueInDays: -1,
  });
  await openApp(page, await createStaff(), '/staff/clients');
  await expect(text(page, 'Nadia Payet')).toBeVisible();
  await field(page, 'Search clients').fill("O'Neil, 50%");
  await expect(text(page, 'Nadia Payet')).toBeHidden();

  const calls = recordCalls(page);
  await page.getByRole('button', { name: 'Seán' }).click();
  await expect(text(page, '€65.10 overdue')).toBeVisible();
  expect(calls).toEqual(['staff_client']);

  await button(page, 'Give staff access').click();
  await submitThroughFaults(page, { request: 'set_staff', submit: button(page, 'Give access') });
  await expect(button(page, 'Remove staff access')).toBeVisible();
  expect(await countRows('profiles where is_staff')).toBe(2);
});

test('the last staff account cannot step down; with a colleague it can, and lands on Home', async ({
  page,
}) => {
  const staff = await createStaff();
  await openApp(page, staff, `/staff/clients/${staff.id}`);
  await button(page, 'Remove staff access').click();
  await button(page, 'Remove access').click();
  await expect(page.getByRole('alert')).toContainText('last staff account');

  await createStaff();
  await button(page, 'Remove access').click();
  await expect(page.getByRole('button', { name: /^Rooms/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Staff/ })).toBeHidden();
});

test('a caller with no account is added once and booked without leaving the agenda’s sheet', async ({
  page,
}) => {
  await createRoom();
  const staff = await createStaff();
  await openApp(page, staff, `/staff/agenda?date=${await dayFromToday(5)}`);
  await button(page, 'Book Room A, Afternoon').click();
  await button(page, 'Choose a client').click();
  await button(page, 'Add a client').click();
  await fillIn(page, { 'Full name': 'Mme Payet', 'E-mail': staff.email });
  await button(page, 'Add this client').click();
  await button(page, 'Choose Nadia Payet instead').click();

  await button(page, 'Nadia Payet, change client').click();
  await field(page, 'Search clients').fill('Huguette Nativel');
  await expect(text(page, 'No client found')).toBeVisible();
  await button(page, 'Add a client').click();
  await field(page, 'Phone').fill('0262 41 30 78');
  await submitThroughFaults(page, {
    request: 'add_client',
    submit: button(page, 'Add this client'),
    kept: () => expect(field(page, 'Full name')).toHaveValue('Huguette Nativel'),
  });

  await expect(button(page, 'Huguette Nativel, change client')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /€65\.10/ })
    .click();
  await expect(button(page, 'Huguette Nativel Unpaid')).toBeVisible();
  expect(await sql('select full_name, phone from profiles where login_id is null')).toEqual([
    { full_name: 'Huguette Nativel', phone: '+262262413078' },
  ]);
});

test('staff complete a record, and its owner signs up to find the invoice and add a document', async ({
  page,
  secondPhone: phone,
}) => {
  await setUpCentre();
  const email = 'firmin@example.test';
  const record = await createRecord({ phone: '+262692604512' });
  await issueInvoice(record);
  await openApp(page, await createStaff(), `/staff/clients/${record.id}`);
  await card(page, 'Edit contact details').click();
  await confirmThroughFaults(page, 'update_client', 'Save', { 'E-mail': email });
  await card(page, 'Billing details').click();
  await fillIn(page, { Company: '陈美玲 Épices', 'Billing address': 'Cilaos' });
  await expect(page.getByText(/Chen ?Mei ?Ling Épices/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(card(page, 'Billing details')).toContainText('Cilaos');

  await openApp(phone, null, '/sign-up');
  await fillIn(phone, { 'Full name': 'Firmin Lebon', 'E-mail': email, Password: PASSWORD });
  const code = await codeSentBy(email, () => button(phone, 'Create my account').click());
  await field(phone, 'Code').fill(code);
  await button(phone, 'Verify').click();
  await tab(phone, 'Invoices').click();
  await expect(card(phone, 'Service')).toContainText('€65.10');

  await phone.goto('/documents');
  await button(phone, 'Add a document').first().click();
  await chooseFile(phone, { name: 'Kbis.pdf', buffer: Buffer.from(await samplePdf()) });
  await phone.getByRole('radio').first().click();
  await button(phone, 'Save').click();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  expect((await one('select file_key from documents')).file_key).toContain(`${record.id}/`);
  expect(
    await one('select phone, billing_address from profiles where email = $1', [email]),
  ).toEqual({
    phone: record.phone,
    billing_address: 'Cilaos',
  });
});
