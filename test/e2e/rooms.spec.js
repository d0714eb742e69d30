import { one, setClock, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { button, card, field, openApp, radio, recordCalls, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

const TUESDAY = '2040-03-13';

const openTuesdayMorning = async (page) => {
  await startOnMonday();
  const room = await createRoom();
  await openApp(page, await createPerson(), `/rooms/${room.id}?date=${TUESDAY}&slot=AM`);
  await button(page, 'Confirm').waitFor();
  return room;
};

test('acceptance 3: with the morning booked, the full day is taken and the afternoon bookable', async ({
  page,
}) => {
  await startOnMonday();
  const room = await createRoom();
  await bookRoom(await createPerson(), { room, date: TUESDAY });
  await openApp(page, await createPerson(), `/rooms/${room.id}`);
  await radio(page, 'Tuesday 13 March, morning: Taken, afternoon: Free').click();

  await expect(radio(page, 'Full day, 08:00–18:00, Taken')).toBeDisabled();
  await expect(radio(page, 'Morning, 08:00–12:30, Taken')).toBeDisabled();
  await radio(page, 'Afternoon, 13:30–18:00, Free').click();
  await button(page, 'Confirm').click();
  await expect(text(page, 'Confirmed')).toBeVisible();
});

test('acceptance 4: five taps book an afternoon at €60.00, invoiced €65.10 with €5.10 of VAT', async ({
  page,
}) => {
  await startOnMonday();
  await createRoom();
  const calls = recordCalls(page);
  await openApp(page, await createPerson());

  await card(page, /^Rooms/).click();
  await card(page, 'Room A').click();
  await radio(page, 'Tuesday 13 March').click();
  await radio(page, /^Afternoon/).click();
  await expect(text(page, '€60.00 + €5.10 VAT')).toBeVisible();
  await expect(text(page, 'Free cancellation until 11 Mar at 13:30')).toBeVisible();
  await button(page, 'Confirm').click();

  await expect(card(page, 'F-2040-00001')).toContainText(/Room A.*Confirmed.*€65\.10.*Unpaid/);
  expect(await sql('select status, vat_cents, total_ttc_cents, due_date from invoices')).toEqual([
    { status: 'unpaid', vat_cents: 510, total_ttc_cents: 6510, due_date: TUESDAY },
  ]);
  expect([...new Set(calls)]).toEqual([
    'home',
    'list_rooms',
    'room_availability',
    'book_room',
    'my_bookings',
  ]);
});

test('a phone in Los Angeles books by Réunion’s date, up to day 90', async ({ page }) => {
  await setClock('2027-01-07T20:30:00Z');
  await openApp(page, await createPerson(), `/rooms/${(await createRoom()).id}`);
  const days = page.getByRole('radiogroup', { name: 'Choose a date' }).getByRole('radio');
  await expect(days.first()).toHaveAccessibleName(/^Saturday 9 January/);
  await expect(button(page, 'Earlier dates')).toBeDisabled();
  await days.first().click();
  await radio(page, /^Morning/).click();
  await expect(text(page, 'Starts within 48 h: cannot be cancelled')).toBeVisible();

  for (const last of [/^Tuesday 9 March/, /^Thursday 8 April/]) {
    await button(page, 'Later dates').click();
    await expect(days.last()).toHaveAccessibleName(last);
  }
  await expect(button(page, 'Later dates')).toBeDisabled();
  await days.last().click();
  await button(page, 'Confirm').click();
  await expect(card(page, 'F-2027-00001')).toContainText('Thursday 8 April');
  expect(await one('select issued_on from invoices')).toEqual({ issued_on: '2027-01-08' });
});

test('a double tap makes one booking', async ({ page }) => {
  await openTuesdayMorning(page);
  const calls = recordCalls(page);
  await button(page, 'Confirm').dblclick();
  await expect.poll(() => countRows('bookings')).toBe(1);
  await expect(page.getByText('Booking confirmed')).toBeVisible();
  expect(calls.filter((name) => name === 'book_room')).toHaveLength(1);
});

test('a company added from the price bar is billed, once through faults', async ({ page }) => {
  await openTuesdayMorning(page);
  await card(page, /^Details/).click();
  await card(page, 'Add a company').click();
  await fillIn(page, {
    Company: 'Atelier Zoé',
    'Billing address': 'Saint-Leu',
    SIREN: '732 829 320',
  });
  await button(page, 'Save').click();
  await expect(card(page, 'Atelier Zoé')).toContainText('SIREN 732 829 320');
  await button(page, 'Close').click();

  await submitThroughFaults(page, {
    request: 'book_room',
    submit: button(page, 'Confirm'),
    kept: () => expect(radio(page, /^Morning/)).toBeChecked(),
  });
  await expect(card(page, 'F-2040-00001')).toBeVisible();
  expect(await sql('select buyer from invoices')).toMatchObject([
    { buyer: { company_name: 'Atelier Zoé', siren: '732829320' } },
  ]);
});

test('the loser of a race reads “This slot was just taken”, and books an alternative', async ({
  page,
}) => {
  const [room, rival] = [await openTuesdayMorning(page), await createPerson()];
  await createRoom({ name: 'Room B', capacity: 12 });
  const loseTo = async (date) => {
    await page.route(
      '**/book_room',
      (route) => bookRoom(rival, { room, date }).then(() => route.continue()),
      { times: 1 },
    );
    await button(page, 'Confirm').click();
    await expect(text(page, 'This slot was just taken')).toBeVisible();
  };

  await loseTo(TUESDAY);
  await expect(radio(page, 'Tuesday 13 March, morning: Taken')).toBeVisible();
  await button(page, 'Wed 14 Mar').click();
  await loseTo('2040-03-14');
  await card(page, 'Room B').click();
  await button(page, 'Confirm').click();
  await expect(card(page, 'F-2040-00003')).toContainText(/Wednesday 14 March.*Room B.*Morning/);
});

test('a price changed meanwhile is shown before it is charged', async ({ page }) => {
  await openTuesdayMorning(page);
  await page.route('**/book_room', (route) =>
    sql('update rooms set price_half_day_cents = 7000').then(() => route.continue()),
  );
  await button(page, 'Confirm').click();
  await expect(page.getByText('The price has just changed to €75.95')).toBeVisible();
  await expect(text(page, '€70.00 + €5.95 VAT')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(card(page, 'F-2040-00001')).toContainText('€75.95');
});

test('“Tuesday morning, 8 people, a projector” takes one request and opens a room on that slot', async ({
  page,
}) => {
  await startOnMonday();
  const client = await createPerson();
  await createRoom({ name: 'Room S', capacity: 4, equipment: ['projector'] });
  await createRoom({ name: 'Room L', capacity: 12, equipment: ['projector'] });
  await createRoom({ name: 'Room M', capacity: 10 });
  await bookRoom(client, { room: await createRoom({ equipment: ['projector'] }), date: TUESDAY });
  await openApp(page, client, '/rooms');
  await card(page, 'Find a free room').click();

  const calls = recordCalls(page);
  await radio(page, 'Tuesday 13 March').click();
  await radio(page, 'Morning').click();
  await field(page, 'People').fill('8');
  await page.getByRole('checkbox', { name: 'Projector' }).click();
  await button(page, 'Show rooms').click();
  await expect(text(page, '1 room matches')).toBeVisible();
  expect(calls).toEqual(['list_rooms']);

  await card(page, 'Room L').click();
  await expect(radio(page, 'Tuesday 13 March')).toBeChecked();
  await expect(radio(page, /^Morning/)).toBeChecked();
});

test('a weekly series leaves out the dates that clash, and is booked once through faults', async ({
  page,
}) => {
  const room = await openTuesdayMorning(page);
  await bookRoom(await createPerson(), { room, date: '2040-03-20', slot: 'DAY' });
  await button(page, 'Repeat weekly').click();
  await expect(text(page, '1 date is not free and is left out')).toBeVisible();
  await expect(text(page, '€195.30')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Tuesday 27 March' }).click();

  await submitThroughFaults(page, {
    request: 'book_room_dates',
    submit: button(page, 'Book 2 dates'),
    kept: () => expect(text(page, '€130.20')).toBeVisible(),
  });
  await card(page, '2 dates').click();
  await expect(card(page, /^Tue /)).toHaveText([/Tue 13 Mar.*Unpaid/, /Tue 3 Apr.*Unpaid/]);
  expect(await countRows('invoices')).toBe(3);
});
