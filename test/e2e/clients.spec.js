import { createPerson, createStaff } from '../../dev/lib/people.js';
import { button, field, openApp, recordCalls, text } from '../support/browser.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { submitThroughFaults } from './support/faults.js';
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
