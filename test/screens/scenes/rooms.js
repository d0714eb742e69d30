import { LOGINS } from '../../../dev/demo/logins.js';
import { dayFromToday, insert, one, sql } from '../../../dev/lib/database.js';
import { button, field, radio } from '../../support/browser.js';
import { createRoom } from '../../support/fixtures.js';

const LONG_NAME = 'Grande salle de conférence des Hauts de Saint-Denis et du Brûlé';

const roomPath = (name, days, slot) => async () => {
  const { id } = await one('select id from rooms where name = $1', [name]);
  return `/rooms/${id}${days ? `?date=${await dayFromToday(days)}${slot ? `&slot=${slot}` : ''}` : ''}`;
};
const mafate = (days, slot) => roomPath('Salle Mafate', days, slot);

const bookingPath = (condition) => async () => {
  const { id } = await one(
    `select b.id from bookings b join profiles p on p.id = user_id
     where email = $1 and ${condition} order by date`,
    [LOGINS.client.email],
  );
  return `/bookings/${id}`;
};
const cancellable = bookingPath(`status = 'confirmed' and date > private.today() + 3`);

const changing = (booking) => async () => `${await booking()}/change`;
const seriesPath = async () => {
  const { id } = await one(
    'select series_id as id from bookings join profiles p on p.id = user_id where email = $1 and series_id is not null order by date desc',
    [LOGINS.client.email],
  );
  return `/series/${id}`;
};

const tap = (page, name) => page.getByRole('button', { name }).first().click();
const tapping = (key) => (page, t) => tap(page, t(key));

const fillNeed = (people) => async (page, t) => {
  await tap(page, t('rooms.need.title'));
  await page.getByRole('radio').nth(5).click();
  await page.getByRole('radio', { name: t('common.slots.AM') }).click();
  await field(page, t('rooms.need.people')).fill(people);
};
const search = (people) => async (page, t) => {
  await fillNeed(people)(page, t);
  await button(page, t('rooms.need.search')).click();
  await button(page, t('rooms.need.clear')).waitFor();
};

const addLongRoom = async () => {
  const { id } = await createRoom({
    name: LONG_NAME,
    capacity: 250,
    price_half_day_cents: 125050,
    price_day_cents: 219900,
  });
  const [start, end] = [await dayFromToday(3), await dayFromToday(5)];
  await insert('closures', { room_id: id, start_date: start, end_date: end, reason: 'Travaux' });
};
const setRoomsActive = (active) => () => sql('update rooms set active = $1', [active]);

export default [
  { name: 'rooms-list', path: '/rooms', states: true },
  {
    name: 'rooms-list-empty',
    path: '/rooms',
    before: setRoomsActive(false),
    after: setRoomsActive(true),
  },
  { name: 'rooms-search', path: '/rooms', act: fillNeed('8') },
  { name: 'rooms-search-found', path: '/rooms', act: search('8') },
  { name: 'rooms-search-none', path: '/rooms', act: search('300') },
  { name: 'rooms-room', path: mafate(), states: true },
  { name: 'rooms-room-chosen', path: mafate(11, 'PM') },
  {
    name: 'rooms-room-taken',
    path: mafate(11, 'AM'),
    act: (page, t) => page.getByText(t('rooms.alternatives.dates')).waitFor(),
  },
  {
    name: 'rooms-room-long',
    path: roomPath(LONG_NAME, 1, 'DAY'),
    before: addLongRoom,
    after: () => sql('delete from rooms where name = $1', [LONG_NAME]),
  },
  {
    name: 'rooms-price',
    as: 'longName',
    path: mafate(11, 'PM'),
    act: (page) => tap(page, /^D[eé]tail/),
  },
  { name: 'rooms-weekly', path: mafate(8, 'PM'), act: tapping('rooms.weekly.title') },
  {
    name: 'rooms-extras',
    path: mafate(11, 'PM'),
    act: async (page, t) => {
      await button(page, t('rooms.extras.open_zero')).click();
      await page.getByRole('checkbox', { name: 'Pause café' }).click();
      await field(page, t('rooms.need.people')).fill('8');
    },
  },
  { name: 'rooms-watch', path: mafate(13) },
  { name: 'rooms-watch-half', path: mafate(18) },
  { name: 'rooms-room-own', path: mafate(1) },
  {
    name: 'rooms-room-hidden',
    path: mafate(),
    before: setRoomsActive(false),
    after: setRoomsActive(true),
  },
  { name: 'rooms-change', path: changing(cancellable), states: true },
  {
    name: 'rooms-change-dearer',
    path: changing(cancellable),
    act: (page, t) => radio(page, t('common.slots.DAY')).click(),
  },
  {
    name: 'rooms-change-room',
    path: changing(cancellable),
    act: async (page, t) => {
      await radio(page, 'Auditorium Fournaise').click();
      await button(page, t('rooms.room.confirm')).waitFor();
    },
  },
  { name: 'rooms-change-late', path: changing(bookingPath('date = private.today() + 1')) },
  { name: 'rooms-series', path: seriesPath, states: true },
  {
    name: 'rooms-series-cancel',
    path: seriesPath,
    act: async (page, t) => {
      await tap(page, t('rooms.series.cancel'));
      await page.getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'rooms-bookings-unfolded',
    path: '/bookings',
    act: async (page) => {
      await page.getByText('Salle Mafate').last().hover();
      await page.mouse.wheel(0, 3000);
      await page.getByRole('button', { expanded: false }).click();
    },
  },
  { name: 'rooms-bookings', path: '/bookings', states: true },
  { name: 'rooms-bookings-past', path: '/bookings?period=past' },
  { name: 'rooms-bookings-empty', as: 'newcomer', path: '/bookings' },
  { name: 'rooms-booking', path: cancellable, states: true },
  { name: 'rooms-booking-cancel', path: cancellable, act: tapping('rooms.cancel.open') },
  { name: 'rooms-booking-final', path: bookingPath('date = private.today() + 1') },
  { name: 'rooms-booking-cancelled', path: bookingPath('cancel_reason is not null') },
  { name: 'rooms-booking-staff', as: 'staff', path: cancellable },
  {
    name: 'rooms-booking-staff-cancel',
    as: 'staff',
    path: cancellable,
    act: tapping('rooms.cancel.open'),
  },
].map((scene) => ({ as: 'client', ...scene }));
