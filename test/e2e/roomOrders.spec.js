import { readFile } from 'node:fs/promises';

import { dayFromToday, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { answering, button, card, field, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { cancel, createExtra } from '../support/rooms.js';
import { confirmThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const TUESDAY = '2040-03-13';

let client, room;

// Asking for the page empties the centre first.
test.beforeEach(async ({ page: _page }) => {
  await startOnMonday();
  [client, room] = [await createPerson(), await createRoom()];
});

const openSlot = (page, date = TUESDAY) =>
  openApp(page, client, `/rooms/${room.id}?date=${date}&slot=AM`);
const checkbox = (page, name) => page.getByRole('checkbox', { name });
// A calendar refreshes itself every 10 seconds.
const AT_NEXT_REFRESH = { timeout: 20_000 };

test('ticked dates are booked together, go to the calendar and are cancelled from one on', async ({
  page,
}) => {
  await openSlot(page);
  await checkbox(page, 'Several dates').click();
  await checkbox(page, 'Friday 16 March').click();
  await checkbox(page, 'Monday 26 March').click();
  await button(page, 'Later dates').click();
  await checkbox(page, 'Thursday 12 April').click();

  const rival = await createPerson();
  await page.route(
    '**/book_room_dates',
    (route) => bookRoom(rival, { room, date: '2040-03-16' }).then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Book 4 dates').click();
  await expect(page.getByRole('alert')).toContainText(/Friday 16 March.*Nothing was booked/);
  await button(page, 'Book 3 dates').click();
  await expect(card(page, '3 dates')).toContainText(/€195\.30.*3 unpaid/);

  await card(page, '3 dates').click();
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file.match(/(?<=DTSTART:)\d{8}/g)).toEqual(['20400313', '20400326', '20400412']);

  await button(page, 'Cancel from a date on').click();
  await radio(page, 'Mon 26 Mar').click();
  await confirmThroughFaults(page, 'cancellations', 'Cancel 2 dates');
  await button(page, 'Back').click();
  await expect(card(page, 'F-2040')).toHaveText([/Tuesday 13 March/]);
  await button(page, '2 cancelled bookings').click();
  await expect(card(page, 'Cancelled F-2040')).toHaveCount(2);
});

test('coffee for 8 comes to €104.16, and the new booking is scrolled into view', async ({
  page,
}) => {
  await createExtra([room]);
  await sql('update centre set max_unpaid_bookings = 50');
  for (let day = 1; day <= 33; day += 1)
    await bookRoom(client, { room, date: await dayFromToday(day) });
  await openSlot(page, '2040-04-20');
  await expect(radio(page, 'Friday 6 April, morning: Yours, afternoon: Free')).toBeVisible();

  await button(page, 'Extras').click();
  await checkbox(page, 'Coffee break').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('how many people');
  await field(page, 'People').fill('9');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('from 1 to 8');
  await button(page, 'One person fewer').click();
  await button(page, 'Done').click();
  await expect(text(page, '€96.00 + €8.16 VAT')).toBeVisible();
  await button(page, 'Confirm').click();

  await expect(card(page, 'F-2040-00034')).toContainText('€104.16');
  await expect(card(page, 'F-2040-00034')).toBeInViewport({ ratio: 1 });
});

test('a watched slot that frees up is one tap from Home', async ({ page }) => {
  const holder = await createPerson();
  const booking = await bookRoom(holder, { room, date: TUESDAY });
  await openApp(page, client, `/rooms/${room.id}?date=${TUESDAY}`);
  await checkbox(page, 'Morning').click();
  await expect(text(page, 'We will tell you if it frees up')).toBeVisible();
  await expect(checkbox(page, 'Morning')).toBeChecked();

  await cancel(holder, booking);
  await page.goto('/');
  await card(page, 'A slot you wanted is free').click();
  await button(page, 'Confirm').click();
  await expect(card(page, 'F-2040-00002')).toContainText('Tuesday 13 March');
  expect(await countRows('private.slot_watches')).toBe(0);
});

test('a refresh never changes the price silently, and a hidden room says so once', async ({
  page,
}) => {
  await openSlot(page);
  await expect(text(page, '€60.00 + €5.10 VAT')).toBeVisible();
  await sql('update rooms set price_half_day_cents = 7000');
  await expect(page.getByRole('alert')).toContainText('from €65.10 to €75.95', AT_NEXT_REFRESH);

  await sql('update rooms set active = false');
  await button(page, 'Confirm').click();
  await expect(button(page, 'See the other rooms')).toBeVisible();
  await expect(page.getByText('This room can no longer be booked.')).toHaveCount(1);
  await expect(button(page, 'Try again')).toHaveCount(0);
});

test('a status, a slot and a state that the app has never seen show plainly', async ({ page }) => {
  await bookRoom(client, { room, date: TUESDAY });
  await answering('my_bookings', (reply) => ({
    ...reply,
    items: [{ ...reply.items[0], status: 'on_hold', slot: 'evening' }],
  }))(page);
  await answering('room_availability', (reply) => ({
    ...reply,
    days: reply.days.map((day) => ({ ...day, slots: { ...day.slots, PM: 'on_hold' } })),
  }))(page);

  await openApp(page, client, '/bookings');
  await expect(card(page, 'F-2040-00001')).toContainText(/Evening.*On hold/);
  await page.goto(`/rooms/${room.id}?date=2040-03-14`);
  await expect(radio(page, 'Afternoon, 13:30–18:00, On hold')).toBeDisabled();
});
