import { one, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff, PASSWORD } from '../../dev/lib/people.js';
import { addDocument } from '../../dev/lib/samples.js';
import { button, card, field, openApp, tab, text } from '../support/browser.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { fillIn } from './support/forms.js';
import { expireToken, SERVER, storage } from './support/phone.js';
import { expect, test } from './support/test.js';

const signInAs = async (page, { email }) => {
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign in')).toHaveCount(0);
};

const signOut = async (page) => {
  await button(page, 'Sign out').click();
  await button(page, 'Sign me out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storage(page)).not.toMatch(/Camille|access_token/);
};

test('signing out works offline, and the server is told once the network is back', async ({
  page,
}) => {
  await openApp(page, await createPerson(), '/account');
  await expect(text(page, 'Camille Hoarau')).toBeVisible();
  await page.context().setOffline(true);
  await signOut(page);
  await page.context().setOffline(false);
  await expect.poll(() => countRows('auth.sessions')).toBe(0);
  await expect(text(page, 'You were signed out')).toHaveCount(0);
});

test('signing out waits for no renewal, and does not sign out the next person later', async ({
  page,
}) => {
  await openApp(page, await createPerson(), '/account');
  await expireToken(page);
  await page.route(SERVER, (route) => route.abort('connectionrefused'));
  await page.reload();
  await signOut(page);

  await page.unroute(SERVER);
  await signInAs(page, await createPerson({ full_name: 'Loïc Boyer' }));
  await page.goto('/account');
  await expect(text(page, 'Loïc Boyer')).toBeVisible();
});

test('after a start with an expired token and no server, the first call back succeeds', async ({
  page,
}) => {
  const client = await createPerson();
  await addDocument(client, { name: 'Lease.pdf' });
  await openApp(page, client, '/documents');
  await expect.poll(() => storage(page)).toContain('Lease.pdf');
  await expireToken(page);
  await page.route(SERVER, (route) => route.abort('connectionrefused'));
  await page.clock.install();
  await page.reload();
  await expect(text(page, 'Showing the last saved copy')).toBeVisible();
  // Past the point where the SDK would give up.
  await page.clock.fastForward('00:40');

  const refused = [];
  page.on('response', (response) => response.status() === 401 && refused.push(response.url()));
  await addDocument(client, { name: 'Added since.pdf' });
  await page.unroute(SERVER);
  await button(page, 'Try again').click();
  await expect(text(page, 'Added since.pdf')).toBeVisible();
  expect(refused).toEqual([]);
});

test('a session ended elsewhere says so, and keeps the drafts for the same person only', async ({
  page,
}) => {
  const [client, stranger] = [await createPerson(), await createPerson()];
  const endSession = async () => {
    await sql('delete from auth.sessions');
    await page.reload();
    await expect(text(page, 'You were signed out')).toBeVisible();
  };
  await openApp(page, client, '/messages/new');
  await field(page, 'Subject').fill('Private matter');

  await endSession();
  await expect(field(page, 'E-mail')).toHaveValue(client.email);
  await signInAs(page, client);
  await page.goto('/messages/new');
  await expect(field(page, 'Subject')).toHaveValue('Private matter');

  // This time it is the renewal that finds out.
  await expireToken(page);
  await endSession();
  await signInAs(page, stranger);
  await page.goto('/messages/new');
  await expect(field(page, 'Subject')).toHaveValue('');
  expect(await storage(page)).not.toContain('Private matter');
});

test('a colleague whose access is removed loses the open screen and every saved client', async ({
  page,
}) => {
  const [staff, manager] = [await createStaff(), await createStaff()];
  const invoice = await issueInvoice(await createPerson({ full_name: 'Zélie Ah-Fat' }));
  await openApp(page, staff, '/staff/clients');
  await card(page, 'Zélie').click();
  await expect.poll(() => storage(page)).toContain(invoice.number);

  await manager.rpc('set_staff', { p_user_id: staff.id, p_is_staff: false });
  await button(page, 'See invoices').click();
  await expect(page.getByRole('button', { name: /^Rooms/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Staff/ })).toBeHidden();
  await expect.poll(() => storage(page)).not.toMatch(new RegExp(`Zélie|${invoice.number}`));

  await page.route(SERVER, (route) => route.abort('connectionrefused'));
  await page.goto('/staff/clients');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByText('Zélie')).toHaveCount(0);
});

test('e-mails take the language that the app is read in', async ({ page }) => {
  await openApp(page, await createPerson({ language: 'fr' }));
  await expect(tab(page, 'Home')).toBeVisible();
  await expect.poll(() => one('select language from profiles')).toEqual({ language: 'en' });
});
