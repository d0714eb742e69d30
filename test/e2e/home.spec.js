import { setUpCentre } from '../../dev/demo/centre.js';
import { createFile, logMail } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { answering, button, card, openApp, recordCalls, text } from '../support/browser.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { createEvent, hold } from '../support/popup.js';
import { expect, test } from './support/test.js';

test('acceptance 12: a fresh account shows an empty state and its action in every list', async ({
  page,
}) => {
  const lists = [
    ['/bookings', 'No bookings yet', 'Book a room'],
    ['/applications', 'No applications yet', /events/i],
    ['/invoices', 'No invoices yet', 'Book a room'],
    ['/messages', 'No messages yet', 'Write to the centre'],
    ['/documents', 'No documents yet', 'Add a document'],
  ];
  await openApp(page, await createPerson());
  await expect(card(page, /^Rooms,/)).toBeVisible();
  await expect(card(page, /^Staff,/)).toBeHidden();

  for (const [path, title, action] of lists) {
    await page.goto(path);
    await expect(text(page, title)).toBeVisible();
    await expect(card(page, action).last()).toBeEnabled();
  }
});

test('Home shows all that needs the client from one request, each one tap from its action', async ({
  page,
}) => {
  await setUpCentre();
  const people = { client: await createPerson(), staff: await createStaff() };
  const { client, staff } = people;
  const booking = await bookRoom(client);
  const overdue = await issueInvoice(client, { dueInDays: -3 });
  await hold(client, (await createEvent()).spots.B3);
  await createFile('approved', people);
  await logMail(
    staff,
    await createFile('active', people, { name: 'Letchi', number: '912345675' }),
    'Tax office',
  );
  await sendMessage(staff, await openThread(client));

  const calls = recordCalls(page);
  await openApp(page, client);
  for (const label of ['Invoices, 3 unpaid', 'Messages, 1 unread']) {
    await expect(button(page, label)).toBeVisible();
    await expect(page.getByRole('tab', { name: label })).toBeVisible();
  }
  expect(calls).toEqual(['home']);

  const destinations = [
    [/Next booking/, booking.invoice.number],
    [/Spot B3 is held for you.*1[345]:\d\d/, 'Your application'],
    [/An invoice is overdue/, overdue.number],
    [/Your contract is ready to sign/, /^Sign/],
    [/Post is waiting for you/, 'Tax office'],
  ];
  for (const [entry, landmark] of destinations) {
    await card(page, entry).click();
    await expect(text(page, landmark).first()).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('Home passes over an alert that it has never seen', async ({ page }) => {
  const client = await createPerson();
  await issueInvoice(client, { dueInDays: -3 });
  await answering('home', (home) => ({
    ...home,
    alerts: [{ kind: 'parcel_locker', id: 1 }, ...home.alerts],
  }))(page);
  await openApp(page, client);
  await expect(card(page, /An invoice is overdue/)).toBeVisible();
  await expect(page.getByText(/locker/)).toHaveCount(0);
});

test('many alerts fold away, behind the urgent ones', async ({ page }) => {
  const client = await createPerson();
  await issueInvoice(client, { dueInDays: -3 });
  const contracts = [1, 2, 3, 4, 5].map((id) => ({
    kind: 'contract',
    id,
    company: `Company ${id}`,
  }));
  await answering('home', (home) => ({ ...home, alerts: [...contracts, ...home.alerts] }))(page);
  await openApp(page, client);
  await expect(card(page, /An invoice is overdue/)).toBeVisible();
  await expect(card(page, /Company/)).toHaveCount(2);
  await card(page, 'Show 3 more').click();
  await expect(card(page, /Company/)).toHaveCount(5);
});

test('an app that is too old asks for its update, for as long as the server says so', async ({
  page,
}) => {
  await answering('home', (home) => ({ ...home, minimum_app_version: '10.0.0' }))(page);
  await openApp(page, await createPerson(), '/invoices');
  await expect(text(page, 'Time to update')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.unrouteAll();
  await button(page, 'Update Varangue').click();
  await expect(text(page, 'No invoices yet')).toBeVisible();
});
