import { setUpCentre } from '../../dev/demo/centre.js';
import { dayFromToday, sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { button, card, openApp, recordCalls, tab, text } from '../support/browser.js';
import { bookRoom } from '../support/fixtures.js';
import { apply } from '../support/popup.js';
import { expect, test } from './support/test.js';

const createCentre = async () => {
  await setUpCentre();
  const people = { client: await createPerson(), staff: await createStaff() };
  const { client, staff } = people;
  await bookRoom(client);
  await apply(client);
  await createFile('submitted', people);
  await openThread(client, { subject: 'Badge' });
  await sendMessage(staff, await openThread(client), 'Place 4 is free');
  return people;
};

/** Opens Home, lets the app read ahead, then cuts the network. Gives the requests made. */
const openThenGoOffline = async (page, person) => {
  const calls = recordCalls(page, { withReadAhead: true });
  await openApp(page, person);
  await expect.poll(() => calls.filter((name) => name === 'read_ahead').length).toBeGreaterThan(1);
  await page.waitForTimeout(2000);
  await page.context().setOffline(true);
  return calls;
};

// A screen is the control that opens it, a text of its content, then the screens that it leads to.
const visit = async (page, [control, content, ...next], home) => {
  await control.first().click();
  await expect(text(page, content).first()).toBeVisible();
  for (const screen of next) await visit(page, screen, home);
  await button(page, 'Back').or(tab(page, home)).click();
};

const savedReads = (page, { id }) =>
  page.evaluate(
    (key) =>
      JSON.parse(localStorage.getItem(key)).clientState.queries.map(({ queryKey }) => queryKey[0]),
    `varangue.cache.${id}`,
  );

test('a client’s lists and their details show on a first visit with no network', async ({
  page,
}) => {
  const { client } = await createCentre();
  expect(await openThenGoOffline(page, client)).toEqual(['home', 'read_ahead', 'read_ahead']);
  expect(await savedReads(page, client)).toEqual(['home']);
  expect((await client.rpc('home')).unread_messages).toBe(1);

  for (const screen of [
    [card(page, /^Rooms,/), '8 seats', [card(page, /Room A/), 'Choose a date']],
    [tab(page, 'Bookings'), 'Room A', [card(page, /F-\d/), /^Total incl/]],
    [tab(page, 'Invoices'), /F-\d/, [card(page, /F-\d/), /^Total incl/]],
    [tab(page, 'Messages'), 'Parking', [card(page, /Parking/), 'Is there a space free?']],
    [card(page, /^Pop-up,/), /^Apply by/, [card(page, /Makers/), 'A1']],
    [card(page, /^Domiciliation,/), 'Vanille Bourbon', [card(page, /Vanille/), 'Passport.pdf']],
    [card(page, /^Documents,/), 'Kbis.pdf'],
  ])
    await visit(page, screen, 'Home');
  await expect.poll(() => savedReads(page, client)).toHaveLength(14);
});

test('so do the staff’s', async ({ page }) => {
  const { staff } = await createCentre();
  await sql('update bookings set date = $1', [await dayFromToday(0)]);
  expect((await openThenGoOffline(page, staff)).length).toBeLessThanOrEqual(5);

  await card(page, /^Staff,/).click();
  for (const screen of [
    [tab(page, 'Agenda'), 'Camille Hoarau', [card(page, /Camille/), /^Total incl/]],
    [tab(page, 'Inbox'), 'Badge', [card(page, /Badge/), 'Is there a space free?']],
    [tab(page, 'Billing'), /F-\d/, [card(page, /F-\d/), /^Total incl/]],
    [card(page, /^Applications,/), 'Atelier Vacoa', [card(page, /Vacoa/), 'Woven baskets.']],
    [card(page, /^Domiciliation,/), 'Vanille Bourbon', [card(page, /Vanille/), 'Passport.pdf']],
    [button(page, 'Clients'), 'Camille Hoarau', [card(page, /Camille/), /F-\d/]],
  ])
    await visit(page, screen, 'Today');
});
