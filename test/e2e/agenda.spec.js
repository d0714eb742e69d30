import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { button, card, field, openApp, recordCalls, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { chooseClient } from '../support/clients.js';
import { bookRoom, createRoom } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const THURSDAY = '2040-03-08';

const setUp = async () => {
  await startOnMonday();
  return { staff: await createStaff(), client: await createPerson(), room: await createRoom() };
};

const startBooking = async (page, staff) => {
  await openApp(page, staff, `/staff/agenda?date=${THURSDAY}`);
  await button(page, 'Book Room A, Afternoon').click();
  await chooseClient(page, 'Camille');
};

test('a day’s agenda takes one request, and any day can be reached', async ({ page }) => {
  const { staff, client, room } = await setUp();
  await bookRoom(client, { room, date: THURSDAY });
  await openApp(page, staff, '/staff/agenda');
  await expect(text(page, 'Monday 5 March')).toBeVisible();

  const calls = recordCalls(page);
  await page.getByRole('tab', { name: 'Thursday 8 March, 1 of 2 half-days booked' }).click();
  await expect(button(page, 'Camille Hoarau Unpaid')).toBeVisible();
  expect(calls).toEqual(['staff_agenda']);

  await button(page, 'Next week').click();
  await expect(text(page, 'Thursday 15 March')).toBeVisible();
  await button(page, 'March 2040, Go to a date').click();
  await field(page, 'Date').fill('2040-05-01');
  await button(page, 'Show this day').click();
  await expect(text(page, 'Tuesday 1 May')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(text(page, 'Monday 5 March')).toBeVisible();
});

test('staff book for a client through faults, once', async ({ page }) => {
  const { staff, client } = await setUp();
  await startBooking(page, staff);
  await page.getByRole('radio', { name: 'Full day' }).click();
  await submitThroughFaults(page, {
    request: 'book_for_client',
    submit: button(page, 'Book for €108.50'),
    kept: () => expect(button(page, 'Camille Hoarau, change client')).toBeVisible(),
  });

  await expect(text(page, 'Booked for Camille Hoarau')).toBeVisible();
  await expect(button(page, 'Camille Hoarau Unpaid')).toBeVisible();
  expect(await sql('select user_id, slot from bookings')).toEqual([
    { user_id: client.id, slot: 'DAY' },
  ]);
});

test('a price changed during the call is shown before it is charged', async ({ page }) => {
  await startBooking(page, (await setUp()).staff);
  await page.route('**/book_for_client', async (route) => {
    await sql('update rooms set price_half_day_cents = 8000');
    await route.continue();
  });
  await button(page, 'Book for €65.10').click();
  await expect(page.getByRole('alert')).toContainText('€86.80');
  await button(page, 'Book for €86.80').click();

  await expect(button(page, 'Camille Hoarau Unpaid')).toBeVisible();
  expect(await sql('select total_ttc_cents from invoices')).toEqual([{ total_ttc_cents: 8680 }]);
});

test('a wide agenda is a week of all rooms in one request, and books a caller’s series', async ({
  page,
}) => {
  const { staff, client, room } = await setUp();
  await bookRoom(client, { room, date: '2040-03-11' });
  await page.setViewportSize({ width: 1280, height: 800 });
  const calls = recordCalls(page);
  await openApp(page, staff, '/staff/agenda');
  await expect(button(page, 'Camille Hoarau Unpaid')).toBeVisible();
  expect(calls.filter((name) => name === 'staff_agenda')).toHaveLength(1);

  const cell = button(page, 'Book Room A, Thu 8 Mar · Afternoon');
  await cell.click();
  await chooseClient(page, 'Camille');
  await button(page, 'Close').click();
  // The next caller starts afresh.
  await cell.click();
  await chooseClient(page, 'Camille');
  await button(page, 'Repeat weekly').click();
  await button(page, 'Book 4 dates for €260.40').click();
  await expect(button(page, 'Camille Hoarau Unpaid')).toHaveCount(2);
  expect(await sql('select count(series_id) from bookings')).toEqual([{ count: 4 }]);
});

test('staff block this afternoon for someone at the desk, and invoice it', async ({ page }) => {
  await setUpCentre();
  await openApp(page, (await setUp()).staff, '/staff/agenda');
  await button(page, 'Block Room A, Afternoon').click();
  await confirmThroughFaults(page, 'add_closure', 'Block', { Note: 'Mr Payet' });

  await button(page, 'Mr Payet').click();
  await card(page, 'New invoice').click();
  await expect(page.getByRole('textbox').first()).toHaveValue(
    'Location Room A, le 05/03/2040, après-midi',
  );
  await expect(text(page, '€65.10')).toBeVisible();
});
