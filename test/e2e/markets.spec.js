import { readFileSync } from 'node:fs';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createRecord, createStaff } from '../../dev/lib/people.js';
import { button, card, field, openApp, radio, tab, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { chooseClient } from '../support/clients.js';
import { countRows } from '../support/fixtures.js';
import { createEvent, createExhibitor, fillMarket, hold } from '../support/popup.js';
import { confirmThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const openCentre = async () => {
  await setUpCentre();
  await startOnMonday();
  return createStaff();
};

const mailsOf = (kind) => countRows('private.outbox where kind = $1', [kind]);

test('from Home, a market of 50 is postponed in 6 taps, and cancelled and refunded in 8', async ({
  page,
}) => {
  const staff = await openCentre();
  for (const { invoice_id: id } of await fillMarket(await createEvent({ rows: 5, cols: 10 }))) {
    await payInvoice(staff, { id });
  }
  await openApp(page, staff);
  await card(page, /^Staff/).click();
  await tab(page, 'More').click();
  await card(page, 'Pop-up events').click();
  await card(page, 'Makers’ market').click();

  await card(page, 'Postpone the market').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Exhibitors50.*carried over€2,441.50Marque A1/,
  );
  await confirmThroughFaults(page, 'reschedule_event', 'Postpone and tell everyone', {
    'First day': '2040-05-05',
    'Last day': '2040-05-06',
    Reason: 'Cyclone',
  });
  await expect(text(page, 'Former dates: 4 to 5 Apr 2040')).toBeVisible();

  await card(page, 'Cancel the market').click();
  await confirmThroughFaults(page, 'cancel_event', 'Cancel and tell everyone', { Reason: 'Flood' });
  await button(page, 'Refund all · €2,441.50').click();
  await button(page, 'Mark all as refunded').click();
  await expect
    .poll(() => countRows('refunds where refunded_at is not null and amount_cents = 4883'))
    .toBe(50);

  await card(page, 'Write to the exhibitors').click();
  await confirmThroughFaults(page, 'write_to_exhibitors', 'Send to all', {
    Note: 'See you in June',
  });
  for (const kind of ['event_postponed', 'event_cancelled', 'event_note'])
    expect(await mailsOf(kind)).toBe(50);
  expect([await countRows('credit_notes'), await countRows('refunds')]).toEqual([100, 50]);
});

test('on the map, staff give a spot, swap two exhibitors, release a hold and block', async ({
  page,
}) => {
  const staff = await openCentre();
  const { id, spots } = await createEvent();
  await createRecord({ full_name: 'Marie Grondin' });
  await createExhibitor(staff, spots.B3, { p_category: 'artisanat' });
  await hold(await createPerson({ full_name: 'Paul Payet' }), spots.C1);
  await openApp(page, staff, `/staff/events/${id}/map`);

  await card(page, 'Spot A1,').click();
  await card(page, 'Give to a client').click();
  await chooseClient(page, 'Marie Grondin');
  await radio(page, 'Crafts').click();
  await confirmThroughFaults(page, 'allocate_spot', 'Allocate and invoice');

  await card(page, 'Spot A1, Marie Grondin').click();
  await card(page, 'Move or swap').click();
  await card(page, 'Spot B3, Atelier Vacoa').click();
  await confirmThroughFaults(page, 'move_exhibitor', 'Swap');
  await expect(card(page, 'Spot A1, Atelier Vacoa')).toBeVisible();
  expect(await countRows('invoices')).toBe(4);

  await card(page, 'Spot C1, Paul Payet').click();
  await card(page, 'Release the spot').click();
  await confirmThroughFaults(page, 'release_client', 'Release');
  await card(page, 'Spot C1, Available').click();
  await button(page, 'Block').click();
  await confirmThroughFaults(page, 'block_spots', 'Take off sale', { Note: 'Puddle' });
  await expect(card(page, 'Spot C1, Unavailable')).toBeVisible();

  await card(page, 'Spot B3, Marie Grondin').click();
  await card(page.getByRole('dialog'), 'Marie Grondin').click();
  await expect(text(page, 'Already in this category: 1 accepted, 0 pending.')).toBeVisible();
});

test('on market day the roster is searched, ticked, exported and read whole offline', async ({
  page,
}) => {
  const staff = await openCentre();
  await fillMarket(await createEvent({ rows: 5, cols: 10 }));
  await sql(
    `update applications set brand_name = 'L''Atelier Ti-Kâz' where brand_name = 'Marque E9'`,
  );
  await setClock('2040-04-04T07:00:00+04:00');
  await openApp(page, staff, '/staff');
  await card(page, 'Makers’ market').click();

  await tab(page, 'Expected 50').click();
  await field(page, 'Brand, name or spot').fill('kaz ti 06.92.44');
  const arrived = page.getByRole('checkbox');
  await expect(arrived).toHaveCount(1);
  await arrived.click();
  await expect(tab(page, 'Expected 49')).toBeVisible();
  await expect(arrived).toBeChecked();

  await button(page, 'Print or export').click();
  const download = page.waitForEvent('download');
  await card(page, 'Plan and roster').click();
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await field(page, 'Brand, name or spot').fill('e10');
  await expect(card(page, /^Marque E10/)).toContainText('Owes €48.83');
  await expect(button(page, 'Call Marque E10')).toBeEnabled();
  await expect(arrived).toBeDisabled();
});
