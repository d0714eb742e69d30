import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument } from '../../dev/lib/samples.js';
import { button, card, field, openApp, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { apply, createEvent, storedSpot } from '../support/popup.js';
import { confirmThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

test('staff create an event, draw its map, open and close it, each through faults', async ({
  page,
}) => {
  await setUpCentre();
  await startOnMonday();
  await openApp(page, await createStaff(), '/staff/events');
  await button(page, 'New event').first().click();
  await confirmThroughFaults(page, 'save_event', 'Save', {
    Title: 'Night market',
    'First day': '2040-04-06',
    'Last day': '2040-04-07',
    'Application deadline': '2040-03-30',
  });

  await button(page, 'Draw the map').click();
  await button(page, 'Generate a grid').click();
  await confirmThroughFaults(page, 'generate_spots', 'Generate', {
    Rows: '2',
    Columns: '2',
    'Price excl. VAT': '35,00',
  });
  await card(page, 'Spot A1,').click();
  await button(page, 'Edit').click();
  await confirmThroughFaults(page, 'save_spot', 'Save', { Width: '4,5', 'Price excl. VAT': '50' });
  await card(page, 'Spot B2,').click();
  await button(page, 'Remove').click();
  await confirmThroughFaults(page, 'remove_spots', 'Remove from the map');
  await button(page, 'Select the row of A1').click();
  await button(page, 'Edit').click();
  await confirmThroughFaults(page, 'update_spots', 'Save', { Depth: '3' });
  expect(await countRows(`spots where depth_m = 3 and label like 'A_'`)).toBe(2);
  await button(page, 'Add in row 2, column 2').click();
  await card(page, 'Stage').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page.getByRole('group', { name: 'Stall map' }), 'Stage')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Draft')).toBeVisible();
  await button(page, 'Open to applications').click();
  await confirmThroughFaults(page, 'set_event_status', 'Open the event');
  expect(await sql('select status, apply_deadline from popup_events')).toEqual([
    { status: 'open', apply_deadline: new Date('2040-03-30T18:00:00+04:00') },
  ]);
  expect(
    (await sql('select label, width_m, price_cents from spots order by 1')).map(Object.values),
  ).toEqual([
    ['A1', '4.5', 5000],
    ['A2', '3', 3500],
    ['B1', '3', 3500],
  ]);

  await button(page, 'Close to applications').click();
  await button(page, 'Close the event').click();
  await expect(text(page, 'Closed')).toBeVisible();
});

test('an event starts from an earlier map, and is deleted, through faults', async ({ page }) => {
  await createEvent({ title: 'Last year' });
  const { id } = await createEvent({ rows: 0, status: 'closed' });
  await openApp(page, await createStaff(), `/staff/events/${id}`);
  await button(page, 'Draw the map').click();
  await button(page, 'Copy a map').click();
  await card(page, 'Last year').click();
  await confirmThroughFaults(page, 'copy_spots', 'Copy the map');
  await expect(card(page, /^Spot \w+, Available/)).toHaveCount(12);

  await button(page, 'Back').click();
  await card(page, 'Delete the event').click();
  await confirmThroughFaults(page, 'delete_event', 'Delete');
  expect(await sql('select title from popup_events')).toEqual([{ title: 'Last year' }]);
});

test('staff reject, accept and take back applications, each once through faults', async ({
  page,
}) => {
  const [client, { spots }] = [await createPerson(), await createEvent()];
  await apply(await createPerson(), spots.A1, { p_brand_name: 'Zanana' });
  await apply(client, spots.B3, {
    p_document_ids: [(await addDocument(client, { name: 'Insurance.pdf' })).id],
  });
  await openApp(page, await createStaff(), '/staff');
  await card(page, 'Applications, 2').click();

  await card(page, 'Zanana').click();
  await button(page, 'Reject').click();
  await button(page, 'Reject application').click();
  await expect(field(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await confirmThroughFaults(page, 'reject_application', 'Reject application', {
    Reason: 'Enough jam',
  });

  await expect(card(page, 'Insurance.pdf')).toBeVisible();
  await expect(page.getByLabel('Spot B3, This one')).toBeVisible();
  await button(page, 'Accept').click();
  await confirmThroughFaults(page, 'accept_application', 'Accept and invoice');
  await expect(card(page, /F-\d+-00001/)).toContainText('€48.83');
  expect((await storedSpot(spots.B3)).status).toBe('allocated');

  await button(page, 'Cancel the allocation').click();
  await confirmThroughFaults(page, 'cancel_allocation', 'Cancel and credit', { Reason: 'Cyclone' });
  expect(await sql('select status from invoices')).toEqual([{ status: 'void' }]);
  expect(await countRows(`spots where status <> 'available'`)).toBe(0);
  expect(await countRows(`private.outbox where kind = 'application_decided'`)).toBe(3);
});
