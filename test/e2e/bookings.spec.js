import { readFile } from 'node:fs/promises';

import { setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { button, card, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

test('acceptance 5: no Cancel at 24 hours; at 72 hours it cancels and voids the invoice', async ({
  page,
}) => {
  await setClock('2040-03-05T08:00:00+04:00');
  const client = await createPerson();
  await bookRoom(client, { date: '2040-03-06' });
  await openApp(page, client, '/bookings');
  await expect(card(page, 'F-2040-00001')).toBeVisible();
  await expect(button(page, 'Cancel')).toHaveCount(0);
  await card(page, 'F-2040-00001').click();
  await expect(text(page, 'This booking can no longer be cancelled')).toBeVisible();
  await expect(button(page, 'Cancel this booking')).toHaveCount(0);

  await bookRoom(client, { date: '2040-03-08' });
  await page.goto('/bookings');
  await button(page, 'Cancel').click();
  await submitThroughFaults(page, {
    request: 'cancellations',
    submit: button(page, 'Cancel the booking'),
  });
  await expect(card(page, 'F-2040-00002')).toContainText(/Cancelled.*Void/);
  expect(await countRows('credit_notes')).toBe(1);
});

test('a booking goes to the calendar at the right instant, and can be booked again', async ({
  page,
}) => {
  await startOnMonday();
  const client = await createPerson();
  const { id } = await bookRoom(client, { date: '2040-03-13', slot: 'PM' });
  await openApp(page, client, `/bookings/${id}`);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'SUMMARY:Room A',
      'DTSTART:20400313T093000Z',
      'DTEND:20400313T140000Z',
    ]),
  );

  await button(page, 'Book again').click();
  await expect(radio(page, 'Tuesday 20 March')).toBeChecked();
  await expect(radio(page, /^Afternoon/)).toBeChecked();
});

test('staff cancel tomorrow’s booking with a reason, once through faults', async ({ page }) => {
  await startOnMonday();
  const { id } = await bookRoom(await createPerson(), { date: '2040-03-06' });
  await openApp(page, await createStaff(), `/bookings/${id}`);
  await button(page, 'Cancel this booking').click();
  await confirmThroughFaults(page, 'cancellations', 'Cancel the booking', { Reason: 'Water leak' });

  await expect(page.getByText('Credit note A-2040-00001 cancels its invoice.')).toBeVisible();
  expect(await sql('select reason from credit_notes')).toEqual([{ reason: 'Water leak' }]);
});
