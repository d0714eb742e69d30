import { sql } from '../../dev/lib/database.js';
import { createPerson, PASSWORD } from '../../dev/lib/people.js';
import { addDocument } from '../../dev/lib/samples.js';
import { button, field, openApp, text } from '../support/browser.js';
import { expireToken, SERVER, storage } from './support/phone.js';
import { expect, test } from './support/test.js';

const openDocuments = (page) => page.getByRole('button', { name: /^Documents/ }).click();

const visitDocuments = async (page) => {
  const client = await createPerson({ full_name: 'Anaïs Técher' });
  await addDocument(client, { name: 'Private lease.pdf' });
  await openApp(page, client);
  await openDocuments(page);
  await expect.poll(() => storage(page)).toContain('Private lease.pdf');
  return client;
};

test('a cold start offline with an expired token opens on the cache, then catches up', async ({
  page,
}) => {
  const client = await visitDocuments(page);
  await expireToken(page);
  // The browser's own cache holds the app's files, as a phone does.
  await page.context().setOffline(true);
  await page.goto('/');

  await expect(page.getByRole('heading', { name: /Anaïs/ })).toBeVisible();
  await openDocuments(page);
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(text(page, 'Private lease.pdf')).toBeVisible();

  await addDocument(client, { name: 'Added since.pdf' });
  await page.context().setOffline(false);
  await expect(text(page, 'Added since.pdf')).toBeVisible();
});

test('connected with the server down, a list shows its saved copy and recovers on a retry', async ({
  page,
}) => {
  await visitDocuments(page);
  await page.route(SERVER, (route) => route.abort('connectionrefused'));
  await page.reload();

  await expect(text(page, 'Showing the last saved copy')).toBeVisible();
  await expect(text(page, 'Private lease.pdf')).toBeVisible();
  await page.unroute(SERVER);
  await button(page, 'Try again').click();
  await expect(text(page, 'Showing the last saved copy')).toBeHidden();
});

test('a reply for A that arrives after B has signed in leaves nothing of A', async ({ page }) => {
  const first = await visitDocuments(page);
  const second = await createPerson({ full_name: 'Loïc Boyer' });
  await button(page, 'Add a document').click();
  await field(page, 'Name').fill('Private draft');
  await expect.poll(() => storage(page)).toContain('Private draft');

  const late = new Promise((resolve) => {
    page.route(
      '**/my_documents',
      async (route) => resolve({ route, response: await route.fetch() }),
      { times: 1 },
    );
  });
  await page.reload();
  await expect(text(page, 'Private lease.pdf')).toBeVisible();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  const { route, response } = await late;

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign me out').click();
  await field(page, 'E-mail').fill(second.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: /Loïc/ })).toBeVisible();
  await route.fulfill({ response });

  await openDocuments(page);
  await expect(text(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => storage(page)).toContain('my_documents');
  expect(await storage(page)).not.toMatch(new RegExp(`Private|Anaïs|${first.id}`));
});

test('a session ended elsewhere signs this phone out and clears it', async ({ page }) => {
  await visitDocuments(page);
  await sql('delete from auth.sessions');
  await button(page, 'Back').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storage(page)).not.toContain('Private');
});

test('a crash in one screen shows a way back, and the screen works again afterwards', async ({
  page,
}) => {
  await page.route(
    '**/my_documents',
    async (route) => route.fulfill({ response: await route.fetch(), json: {} }),
    { times: 1 },
  );
  await openApp(page, await createPerson(), '/documents');
  await button(page, 'Go back').click();
  await openDocuments(page);
  await expect(text(page, 'No documents yet')).toBeVisible();
});
