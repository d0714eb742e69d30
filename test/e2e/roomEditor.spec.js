import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createStaff } from '../../dev/lib/people.js';
import { samplePicture } from '../../dev/lib/samples.js';
import { button, card, chooseFile, field, openApp, text } from '../support/browser.js';
import { countRows, createRoom } from '../support/fixtures.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { fillIn, LEGAL_IDENTITY, NEW_ROOM } from './support/forms.js';
import { expect, test } from './support/test.js';

for (const [step, request] of [
  ['uploading its photo', /\/object\/room-photos\//],
  ['saving it', 'save_room'],
]) {
  test(`faults while ${step} keep the form and add one room`, async ({ page }) => {
    await setUpCentre();
    await openApp(page, await createStaff(), '/staff/rooms');
    await button(page, 'Add a room').first().click();
    await chooseFile(
      page,
      { name: 'Cilaos.jpg', mimeType: 'image/jpeg', buffer: samplePicture() },
      'Photos',
    );
    await expect(button(page, 'Remove the photo')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
    await fillIn(page, { ...NEW_ROOM, 'Other equipment': 'Piano' });
    await submitThroughFaults(page, {
      request,
      submit: button(page, 'Save'),
      kept: () => expect(field(page, 'Room name')).toHaveValue('Salle Cilaos'),
    });

    const card = page.getByRole('button', { name: 'Salle Cilaos' });
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1200);
    expect(await sql('select equipment, price_half_day_cents from rooms')).toEqual([
      { equipment: ['wifi', 'Piano'], price_half_day_cents: 3500 },
    ]);
    expect(await countRows('storage.objects')).toBe(1);
  });
}

test('prices are read as people type them, and a room can be hidden', async ({ page }) => {
  await setUpCentre();
  await createRoom();
  await openApp(page, await createStaff(), '/staff/rooms');
  await page.getByRole('button', { name: 'Room A' }).click();

  await fillIn(page, { 'Half-day price': '1,234', 'Full-day price': '-5' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([/thousands or cents/, /cannot be negative/]);

  await fillIn(page, { 'Half-day price': '35.5', 'Full-day price': '1 250,50 €' });
  await page.getByRole('checkbox', { name: 'Published' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Hidden')).toBeVisible();
  expect(await sql('select price_half_day_cents, price_day_cents from rooms')).toEqual([
    { price_half_day_cents: 3550, price_day_cents: 125050 },
  ]);
});

test('publishing a first room asks for the legal identity and keeps the form', async ({ page }) => {
  await openApp(page, await createStaff(), '/staff/room');
  await fillIn(page, NEW_ROOM);
  await button(page, 'Save').click();

  const identity = page.getByRole('dialog', { name: 'Legal identity' });
  await fillIn(identity, LEGAL_IDENTITY);
  await button(identity, 'Save').click();
  await expect(identity).toBeHidden();
  await button(page, 'Save').click();

  await expect(text(page, 'Room saved')).toBeVisible();
  expect(await sql('select name, active from rooms')).toEqual([
    { name: 'Salle Cilaos', active: true },
  ]);
});

test('the editor warns of slips, keeps a colleague’s change and deletes a room never booked', async ({
  page,
}) => {
  await setUpCentre();
  await createRoom();
  await createRoom({ name: 'Room B' });
  await openApp(page, await createStaff(), '/staff/rooms');
  await card(page, 'Room B').click();
  await fillIn(page, { Capacity: '12', 'Other equipment': 'videoprojecteur' });
  await sql('update rooms set price_day_cents = 12000');
  await button(page, 'Save').click();
  await expect(card(page, 'Room B')).toContainText('€120.00');
  expect(await sql('select equipment from rooms where capacity = 12')).toEqual([
    { equipment: ['projector'] },
  ]);

  await card(page, 'Room B').click();
  await fillIn(page, { 'Room name': 'room a ', 'Full-day price': '10' });
  await expect(page.getByText('Another room already has this name')).toBeVisible();
  await expect(page.getByText('The full day costs less than a half-day')).toBeVisible();
  await fillIn(page, { 'Full-day price': '' });
  await button(page, 'Save').click();
  await expect(text(page, 'This is required.')).toBeInViewport({ ratio: 1 });

  await button(page, 'Delete this room').click();
  await confirmThroughFaults(page, 'delete_room', 'Delete');
  await expect(card(page, /^Room [AB]/)).toHaveText([/Room A/]);
});

test('an extra is added once through faults', async ({ page }) => {
  const room = await createRoom();
  await createRoom({ name: 'Room B' });
  await openApp(page, await createStaff(), '/staff/rooms');
  await card(page, 'Extras').click();
  await button(page, 'Add an extra').last().click();
  await page.getByRole('radio', { name: 'Per person' }).click();
  await page.getByRole('checkbox', { name: 'Room B' }).click();
  await confirmThroughFaults(page, 'save_extra', 'Save', { Name: 'Coffee break', Price: '4,50' });

  await expect(card(page, '€4.50 excl. VAT per person')).toBeVisible();
  expect(await sql('select room_ids from extras')).toEqual([{ room_ids: [room.id] }]);
});
