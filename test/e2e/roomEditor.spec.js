import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createStaff } from '../../dev/lib/people.js';
import { samplePicture } from '../../dev/lib/samples.js';
import { button, chooseFile, field, openApp, text } from '../support/browser.js';
import { countRows, createRoom } from '../support/fixtures.js';
import { submitThroughFaults } from './support/faults.js';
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
      { equipment: ['Wi-Fi', 'Piano'], price_half_day_cents: 3500 },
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
