import { one } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff, PASSWORD, signIn } from '../../dev/lib/people.js';
import { button, card, field, openApp, radio, tab, text } from '../support/browser.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { storage } from './support/phone.js';
import { expect, test } from './support/test.js';

test('name, phone, billing details and language are saved through faults', async ({ page }) => {
  await openApp(page, await createPerson(), '/account');
  await card(page, 'Name and phone').click();
  await confirmThroughFaults(page, 'update_profile', 'Save', {
    'Full name': ' Zoé Técher ',
    Phone: '0692 12 34 56',
  });

  await card(page, 'Billing details').click();
  await fillIn(page, { Company: 'Atelier Zoé', SIREN: '732 829 320 00074' });
  await button(page, 'Save').click();
  await expect(text(page, 'A company needs a billing address.')).toBeVisible();
  await confirmThroughFaults(page, 'update_billing', 'Save', {
    Company: 'Atelier Zoé',
    'Billing address': '1 rue des Lataniers',
  });

  await card(page, 'Language').click();
  await radio(page, 'Français').click();
  await confirmThroughFaults(page, 'set_language', 'Save');
  await expect(text(page, 'Enregistré')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Réservations')).toBeVisible();
  // After the lost reply the app put the language back, which Home's next reply corrects.
  await expect
    .poll(() => one('select * from profiles'))
    .toMatchObject({
      full_name: 'Zoé Técher',
      phone: '+262692123456',
      company_name: 'Atelier Zoé',
      siren: '732829320',
      language: 'fr',
    });
});

test('with every refresh failing, an edit undoes neither an earlier one nor the desk’s', async ({
  page,
}) => {
  const [client, staff] = [await createPerson(), await createStaff()];
  await openApp(page, client, '/account');
  await card(page, 'Name and phone').click();
  await page.route('**/rpc/home', (route) => route.abort());
  await field(page, 'Phone').fill('0692 12 34 56');
  await button(page, 'Save').click();
  await expect(card(page, 'Name and phone')).toContainText('692');

  await staff.rpc('update_client', { p_user_id: client.id, p_details: { full_name: 'C. Payet' } });
  await card(page, 'Name and phone').click();
  await field(page, 'Full name').fill('Camille Payet');
  await button(page, 'Save').click();
  await expect(page.getByText(/C\. Payet.*Camille Payet/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await client.rpc('my_profile')).toMatchObject({
    full_name: 'Camille Payet',
    phone: '+262692123456',
  });
});

test('changing the password needs the current one, and ends the other sign-ins', async ({
  page,
}) => {
  const client = await createPerson();
  const otherPhone = await signIn(client.email);
  await openApp(page, client, '/account');
  await card(page, 'Change password').click();
  await fillIn(page, { 'Current password': 'Not the one 1', 'New password': 'Tamarin97400' });
  await button(page, 'Save').click();
  await expect(text(page, 'This is not your current password.')).toBeVisible();

  await confirmThroughFaults(page, 'user', 'Save', {
    'Current password': PASSWORD,
    'New password': 'Tamarin97400',
  });
  await expect(otherPhone.rpc('home')).rejects.toMatchObject({ code: 'session_ended' });
  expect((await signIn(client.email, 'Tamarin97400')).id).toBe(client.id);
  await expect(tab(page, 'Home')).toBeVisible();
});

test('signing out leaves no cache and no draft on the phone', async ({ page }) => {
  const stored = () => storage(page);
  await openApp(page, await createPerson(), '/messages/new');
  await field(page, 'Subject').fill('Private matter');
  await expect.poll(stored).toMatch(/^(?=.*Private matter)(?=.*Camille Hoarau)/);

  await page.goto('/account');
  await button(page, 'Sign out').click();
  await button(page, 'Sign me out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await stored()).not.toMatch(/Private matter|Camille|access_token/);
});

test('an unpaid invoice blocks deletion; once it is paid, the account goes through faults', async ({
  page,
}) => {
  const client = await createPerson();
  const invoice = await issueInvoice(client);
  await openApp(page, client, '/account');
  await card(page, 'Delete account').click();
  await expect(page.getByText('1 invoice is still unpaid: €65.10.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toHaveCount(0);

  await payInvoice(await createStaff(), invoice);
  await page.reload();
  await button(page, 'Delete my account').click();
  await field(page, 'Password').fill('Not the one 1');
  await button(page, 'Delete for good').click();
  await expect(text(page, 'This is not your current password.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await submitThroughFaults(page, {
    request: 'account',
    submit: button(page, 'Delete for good'),
    kept: async () => expect(await storage(page)).not.toContain(PASSWORD),
  });
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  expect(await countRows('profiles where id = $1', [client.id])).toBe(0);
  expect(await countRows('invoices')).toBe(1);
});

test('the web link for deleting an account opens its page after signing in', async ({ page }) => {
  const { email } = await createPerson();
  await openApp(page, null, '/account/delete');
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(button(page, 'Delete my account')).toBeVisible();
});
