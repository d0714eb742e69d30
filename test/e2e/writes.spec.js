import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createPerson, createStaff, PASSWORD } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import { openThread } from '../../dev/lib/threads.js';
import { button, card, chooseFile, field, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { holdCalls, holdReply } from './support/faults.js';
import { fillIn, NEW_ROOM } from './support/forms.js';
import { expect, test } from './support/test.js';

const LINE = { Description: 'Copies', 'Price excl. VAT': '10' };

const alert = (page, words) => page.getByRole('alert').filter({ hasText: words });

const bodies = async () =>
  (await sql('select body from messages order by position')).map(({ body }) => body);

test('an invoice is issued once, whether it is edited after a lost reply or the app restarts', async ({
  page,
}) => {
  await setUpCentre();
  const form = `/staff/invoices/new?userId=${(await createPerson()).id}`;
  const issue = async (values) => {
    await fillIn(page, values);
    await button(page, 'Review').click();
    await button(page, 'Issue the invoice').click();
  };
  await openApp(page, await createStaff(), form);

  const lookUps = await holdCalls(page, '**/request_outcome');
  const first = await holdReply(page, 'v1/invoices');
  await issue(LINE);
  await expect(button(page, 'Edit')).toBeDisabled();
  await first.lose();
  await button(page, 'Close').click();
  await expect(alert(page, 'Not confirmed yet')).toBeVisible();
  await issue({ 'Price excl. VAT': '12' });
  lookUps.release();
  await expect(alert(page, 'What you changed after sending it was not included.')).toBeVisible();
  expect(await sql('select total_ht_cents from invoices')).toEqual([{ total_ht_cents: 1000 }]);

  await page.goto(form);
  const second = await holdReply(page, 'v1/invoices');
  await issue(LINE);
  await second.performed;
  await page.reload();
  await expect(alert(page, 'Went through: Issue the invoice')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('');
  expect(await countRows('invoices')).toBe(2);
});

test('New room, left and opened again while it is sent, makes one room', async ({ page }) => {
  await setUpCentre();
  await openApp(page, await createStaff(), '/staff/rooms');
  const reply = await holdReply(page, 'save_room');
  await button(page, 'Add a room').first().click();
  await fillIn(page, NEW_ROOM);
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Add a room').first().click();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Discard')).toHaveCount(0);

  await reply.deliver();
  await button(page, 'Add a room').first().click();
  await expect(field(page, 'Room name')).toHaveValue('');
  expect(await countRows('rooms')).toBe(1);
});

test('a weekly series, left while it is sent, is never called taken', async ({ page }) => {
  await startOnMonday();
  await createRoom();
  await openApp(page, await createPerson(), '/rooms');
  await card(page, 'Room A').click();
  await radio(page, 'Tuesday 13 March').click();
  await radio(page, /^Morning/).click();
  const reply = await holdReply(page, 'book_room_dates');
  await button(page, 'Repeat weekly').click();
  await button(page, 'Book 4 dates').click();
  await button(page, 'Back').click();

  await reply.performed;
  await Promise.all([page.waitForResponse('**/room_availability'), card(page, 'Room A').click()]);
  await expect(button(page, 'Book 4 dates')).toBeDisabled();
  await expect(page.getByText('just taken')).toHaveCount(0);
  await reply.deliver();
  await expect(page).toHaveURL(/\/bookings/);
  expect(await countRows('bookings')).toBe(4);
});

test('a cancellation whose reply is cut off shows as done without another tap', async ({
  page,
}) => {
  const client = await createPerson();
  await bookRoom(client);
  await openApp(page, client, '/bookings');
  const reply = await holdReply(page, 'cancellations');
  await button(page, 'Cancel').click();
  await button(page, 'Cancel the booking').click();
  await expect(button(page, 'Keep it')).toBeDisabled();

  await Promise.all([page.waitForRequest('**/booking_detail'), reply.deliver({ body: '' })]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(card(page, 'Room A')).toContainText('Cancelled');
});

test('a message goes once and its fate is told, wherever its writer has gone', async ({ page }) => {
  const client = await createPerson();
  await openThread(client, { subject: 'Parking', body: 'A' });
  await openThread(client, { subject: 'Badge', body: 'B' });
  const box = field(page, 'Your message');
  const send = async (words) => {
    await box.fill(words);
    await button(page, 'Send').click();
  };
  const moveTo = async (subject) => {
    await button(page, 'Back').click();
    await card(page, subject).click();
  };
  await openApp(page, client, '/messages');
  await card(page, 'Parking').click();

  await test.step('Back during an upload, then typing on', async () => {
    await button(page, 'Attach a file').click();
    await chooseFile(page, { name: 'Plan.pdf', buffer: await samplePdf() });
    await text(page, 'Plan.pdf').waitFor();
    const uploads = await holdCalls(page, '**/object/files/**');
    await send('The plan.');
    await moveTo('Parking');
    await expect(button(page, 'Send')).toBeDisabled();
    await box.fill('The plan. And a van?');
    uploads.release();
    await expect(box).toHaveValue('And a van?');
  });

  await test.step('a failure after Back', async () => {
    const sent = new Promise((resolve) => {
      page.route('**/send_message', resolve, { times: 1 });
    });
    await button(page, 'Send').click();
    await button(page, 'Back').click();
    await (await sent).abort();
    await expect(alert(page, 'Did not go through: your message in “Parking”')).toBeVisible();
    await card(page, 'Parking').click();
    await expect(text(page, 'Draft restored')).toBeVisible();
  });

  await test.step('a lost reply, another thread, a restart two hours on, then a retry', async () => {
    const lookUps = await holdCalls(page, '**/request_outcome');
    const reply = await holdReply(page, 'send_message');
    await button(page, 'Send').click();
    await reply.lose();
    await expect(alert(page, 'It may have gone through')).toBeVisible();
    await moveTo('Badge');
    await send('Thank you');
    await expect(box).toHaveValue('');
    await moveTo('Parking');
    await page.addInitScript(() => {
      const kept = JSON.parse(localStorage.getItem('varangue.drafts'));
      for (const request of Object.values(kept.state.requests)) request.at -= 2 * 60 * 60 * 1000;
      localStorage.setItem('varangue.drafts', JSON.stringify(kept));
    });
    await page.reload();
    await button(page, 'Send').click();
    lookUps.release();
    await expect(alert(page, 'Went through: your message in “Parking”')).toBeVisible();
    await expect(box).toHaveValue('');
  });

  await test.step('an empty reply', async () => {
    const reply = await holdReply(page, 'send_message');
    await send('Bye');
    await reply.deliver({ body: '' });
    await expect(box).toHaveValue('');
  });
  expect(await bodies()).toEqual(['A', 'B', 'The plan.', 'And a van?', 'Thank you', 'Bye']);
});

test('a write that carries a password is stored without it', async ({ page }) => {
  await openApp(page, await createPerson(), '/account/delete');
  await button(page, 'Delete my account').click();
  await field(page, 'Password').fill(PASSWORD);
  await holdCalls(page, '**/v1/account');
  await button(page, 'Delete for good').click();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('delete-account');
  expect(await stored()).not.toContain(PASSWORD);
});

test('a password change says how it ended after its sheet has closed', async ({ page }) => {
  const changeAndLeave = async (current) => {
    const check = await holdReply(page, 'v1/account');
    await card(page, 'Change password').click();
    await fillIn(page, { 'Current password': current, 'New password': 'Tamarin97400' });
    await button(page, 'Save').click();
    await check.performed;
    await button(page, 'Close').click();
    await check.deliver();
  };
  await openApp(page, await createPerson(), '/account');

  await changeAndLeave('Not the one 1');
  await expect(alert(page, 'Did not go through: Change password')).toBeVisible();
  await changeAndLeave(PASSWORD);
  await expect(text(page, 'Password changed')).toBeVisible();
});
