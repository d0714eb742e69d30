import { sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { button, card, field, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { createExtra, move } from '../support/rooms.js';
import { submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const openPaidBooking = async (page, slot) => {
  await startOnMonday();
  const [client, staff, room] = [await createPerson(), await createStaff(), await createRoom()];
  const booking = await bookRoom(client, { room, date: '2040-03-13', slot });
  await payInvoice(staff, booking.invoice);
  await openApp(page, client, `/bookings/${booking.id}`);
  return { staff, room, booking };
};

test('three taps move a paid booking to another day, with nothing to pay or refund', async ({
  page,
}) => {
  await openPaidBooking(page, 'AM');
  await button(page, 'Change').click();
  await radio(page, 'Wednesday 14 March').click();
  await expect(text(page, 'Nothing to pay')).toBeVisible();
  await button(page, 'Confirm').click();

  await expect(text(page, 'Wednesday 14 March 2040')).toBeVisible();
  await expect(card(page, 'F-2040-00002')).toContainText('Paid');
  expect(await countRows('refunds')).toBe(0);
});

test('a change shows what is left to pay or to refund, and is made once through faults', async ({
  page,
}) => {
  const { room } = await openPaidBooking(page, 'DAY');
  await createExtra([room, await createRoom({ name: 'Room B', price_half_day_cents: 9000 })]);
  await button(page, 'Change').click();
  await radio(page, /^Morning/).click();
  await expect(page.getByText('To be refunded€43.40')).toBeVisible();
  await radio(page, 'Tuesday 6 March').click();
  await expect(text(page, 'Starts within 48 h: cannot be cancelled')).toBeVisible();

  await radio(page, 'Thursday 15 March').click();
  await radio(page, 'Room B').click();
  await button(page, 'Extras').click();
  await page.getByRole('checkbox', { name: 'Coffee break' }).click();
  await field(page, 'People').fill('8');
  await button(page, 'Done').click();
  await expect(page.getByText('Left to pay€28.21')).toBeVisible();
  await submitThroughFaults(page, {
    request: 'move_booking',
    submit: button(page, 'Confirm'),
    kept: () => expect(text(page, 'Total €136.71 · already paid €108.50')).toBeVisible(),
  });

  await expect(text(page, 'Coffee break × 8')).toBeVisible();
  expect(await sql('select balance_cents from invoices order by number')).toEqual([
    { balance_cents: 0 },
    { balance_cents: 2821 },
  ]);
});

test('a change that staff made meanwhile is shown before it is overwritten', async ({ page }) => {
  const { staff, booking } = await openPaidBooking(page, 'AM');
  await button(page, 'Change').click();
  await radio(page, 'Wednesday 14 March').click();
  await move(staff, booking, { p_date: '2040-03-20', p_options: { note: 'Side door' } });

  await button(page, 'Confirm').click();
  await expect(text(page, 'Someone else has just changed this booking')).toBeVisible();
  await expect(text(page, 'Tue 20 Mar · Morning · Room A')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(text(page, 'Wednesday 14 March 2040')).toBeVisible();
  await expect(text(page, 'Side door')).toBeVisible();
});
