import { setUpCentre } from '../../dev/demo/centre.js';
import { createFile, logMail } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { button, openApp, recordCalls, text } from '../support/browser.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { createEvent, hold } from '../support/popup.js';
import { expect, test } from './support/test.js';

const named = (page, name) => page.getByRole('button', { name });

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
  await expect(named(page, /^Rooms,/)).toBeVisible();
  await expect(named(page, /^Staff,/)).toBeHidden();

  for (const [path, title, action] of lists) {
    await page.goto(path);
    await expect(text(page, title)).toBeVisible();
    await expect(named(page, action).last()).toBeEnabled();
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
    [/A letter is waiting for you/, 'Tax office'],
  ];
  for (const [entry, landmark] of destinations) {
    await named(page, entry).click();
    await expect(text(page, landmark).first()).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('every place on Staff home opens, with no error, on an empty centre', async ({ page }) => {
  await openApp(page, await createStaff());
  await named(page, /^Staff,/).click();
  await expect(text(page, '4 steps before your first booking.')).toBeVisible();

  const places = page.getByRole('button').filter({ hasText: /\w/ });
  await expect(places).toHaveCount(17);
  // The first three are sheets of the set-up, which the first day's journey fills in.
  for (const place of (await places.all()).slice(3)) {
    await place.click();
    await expect(text(page, 'Open your centre')).toBeHidden();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(named(page, /^(Try again|Go back)$/)).toBeHidden();
    await button(page, 'Back').click();
  }
});

test('a client who follows a link to Staff home is told that it is for staff', async ({ page }) => {
  await openApp(page, await createPerson(), '/staff');
  await expect(text(page, 'Only the centre’s staff can do this.')).toBeVisible();
});
