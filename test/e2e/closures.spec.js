import { one, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { button, card, field, openApp, text } from '../support/browser.js';
import { closureArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

test('a closure lists the bookings it hits, cancels those ticked and is removed, through faults', async ({
  page,
}) => {
  await startOnMonday();
  const hit = await bookRoom(await createPerson(), { date: '2040-03-08' });
  await bookRoom(await createPerson({ full_name: 'Yanis Boyer' }), { date: '2040-03-09' });
  await openApp(page, await createStaff(), '/staff/closures');

  await button(page, 'Add a closure').first().click();
  await field(page, 'First day').fill('2040-03-08');
  await field(page, 'Last day').fill('2040-03-07');
  await field(page, 'Reason').fill('Cyclone alert');
  await button(page, 'Close these days').click();
  await expect(text(page, 'The last day cannot come before the first.')).toBeVisible();
  await field(page, 'Last day').fill('2040-03-09');
  await submitThroughFaults(page, {
    request: 'add_closure',
    submit: button(page, 'Close these days'),
    kept: () => expect(field(page, 'Reason')).toHaveValue('Cyclone alert'),
  });

  await page.getByRole('checkbox', { name: 'Yanis Boyer' }).click();
  await button(page, 'Cancel 1 booking').click();
  await submitThroughFaults(page, {
    request: 'cancel_bookings_hit',
    submit: button(page, 'Confirm cancellation'),
  });
  await expect(text(page, '1 booking cancelled')).toBeVisible();
  expect(await sql('select invoice_id, reason from credit_notes')).toEqual([
    { invoice_id: hit.invoice.id, reason: 'The room is closed at that time.' },
  ]);

  await button(page, 'Back').click();
  await expect(text(page, '8 to 9 Mar 2040')).toBeVisible();
  await expect(button(page, '1 booking honoured')).toBeVisible();
  await button(page, 'Reopen: Cyclone alert').click();
  await submitThroughFaults(page, { request: 'delete_closure', submit: button(page, 'Reopen') });
  await expect(text(page, 'No closure planned')).toBeVisible();
  expect(await countRows(`bookings where status = 'confirmed'`)).toBe(1);
});

test('closing a weekday through faults leaves its bookings findable', async ({ page }) => {
  await startOnMonday();
  await bookRoom(await createPerson(), { date: '2040-03-11' });
  await openApp(page, await createStaff(), '/staff/closures');

  await page.getByRole('button', { name: 'Opening days' }).click();
  const sunday = page.getByRole('checkbox', { name: 'Sunday' });
  await sunday.click();
  await submitThroughFaults(page, {
    request: 'set_open_weekdays',
    submit: button(page, 'Save'),
    kept: () => expect(sunday).not.toBeChecked(),
  });
  await expect(button(page, 'Cancel 1 booking')).toBeVisible();
  expect(await one('select open_weekdays from centre')).toEqual({
    open_weekdays: [1, 2, 3, 4, 5, 6],
  });

  await button(page, 'Back').click();
  await button(page, 'Review').click();
  await expect(text(page, 'Sun 11 Mar · Morning')).toBeVisible();
});

test('public holidays close together, and reopening one under another closure says so', async ({
  page,
}) => {
  await startOnMonday();
  const staff = await createStaff();
  const { room } = await bookRoom(await createPerson(), { date: '2040-05-01' });
  await staff.rpc(
    'add_closure',
    closureArgs('2040-04-02', { p_room_id: room.id, p_reason: 'Paint' }),
  );
  await openApp(page, staff, '/staff/closures');

  await card(page, 'Public holidays').click();
  await confirmThroughFaults(page, 'close_days', 'Close 12 days');
  await expect(card(page, 'Public holidays')).toHaveCount(0);
  expect(await countRows('closures')).toBe(13);
  await button(page, 'Reopen: Easter Monday').click();
  await expect(page.getByText('stays closed because of: Paint')).toBeVisible();
  await button(page, 'Not now').click();

  await button(page, 'Review').click();
  await page.getByRole('checkbox', { name: 'Camille Hoarau' }).click();
  await button(page, 'Honour 1 booking').click();
  await expect(text(page, 'Honoured')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
