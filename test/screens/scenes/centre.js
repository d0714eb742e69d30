import { LOGINS } from '../../../dev/demo/logins.js';
import { dayFromToday, insert, one, sql } from '../../../dev/lib/database.js';
import { button, field } from '../../support/browser.js';
import { chooseClient } from '../../support/clients.js';

const SETTINGS = [
  'identity',
  'contact',
  'links',
  'bank',
  'billing',
  'domiciliation',
  'mentions',
  'accounts',
];
const CYCLONE = 'Alerte cyclonique orange';

const tapping = (key, values) => (page, t) =>
  page
    .getByRole('button', { name: t(key, values) })
    .first()
    .click();

const inTurn =
  (...acts) =>
  async (page, t) => {
    for (const act of acts) await act(page, t);
  };

const agendaIn = (days) => async () => `/staff/agenda?date=${await dayFromToday(days)}`;

const pageOf = (who) => async () =>
  `/staff/clients/${(await one('select id from profiles where email = $1', [LOGINS[who].email])).id}`;

/** Changes the server's replies, to show a new centre without emptying the demo. */
const replying = (changes) => async (page) => {
  for (const [name, change] of Object.entries(changes)) {
    await page.route(`**/rpc/${name}`, async (route) => {
      const response = await route.fetch();
      const reply = await response.json();
      await route.fulfill({ response, json: { ...reply, ...change(reply) } });
    });
  }
};

const newCentre = replying({
  staff_agenda: () => ({ rooms: [], week: {} }),
  staff_rooms: () => ({ items: [] }),
  staff_closures: () => ({ items: [], open_weekdays: [1, 2, 3, 4, 5] }),
  home: ({ centre }) => ({
    centre: {
      ...Object.fromEntries(Object.keys(centre).map((column) => [column, null])),
      name: 'Varangue',
      vat_rate_bp: 850,
      payment_days: 30,
      has_seller_identity: false,
    },
  }),
});

const cycloneTomorrow = {
  before: async () => {
    const day = await dayFromToday(1);
    await insert('closures', { start_date: day, end_date: day, reason: CYCLONE });
  },
  after: () => sql('delete from closures where reason = $1', [CYCLONE]),
};

const openBooking = (page, t) =>
  button(page, `${t('staffRooms.agenda.book')} La Varangue, ${t('common.slots.AM')}`).click();

export default [
  { name: 'agenda', path: agendaIn(1), states: true },
  { name: 'agenda-today', path: '/staff/agenda' },
  { name: 'agenda-closed', path: agendaIn(1), ...cycloneTomorrow },
  { name: 'agenda-closed-week', path: agendaIn(22) },
  { name: 'agenda-empty', path: '/staff/agenda', before: newCentre },
  { name: 'agenda-date', path: '/staff/agenda', act: tapping('staffRooms.agenda.goTo') },
  {
    name: 'agenda-search',
    path: agendaIn(1),
    act: inTurn(openBooking, tapping('staffClients.clients.choose')),
  },
  {
    name: 'agenda-book',
    path: agendaIn(1),
    act: inTurn(openBooking, (page, t) =>
      chooseClient(page, 'Marie-Christine', t('staffClients.clients.choose')),
    ),
  },

  { name: 'rooms', path: '/staff/rooms', states: true },
  { name: 'rooms-empty', path: '/staff/rooms', before: newCentre },
  {
    name: 'room',
    path: async () =>
      `/staff/room/${(await one(`select id from rooms where name = 'La Varangue'`)).id}`,
    states: true,
  },
  { name: 'room-new', path: '/staff/room', before: newCentre, act: tapping('common.save') },

  { name: 'closures', path: '/staff/closures', states: true, ...cycloneTomorrow },
  { name: 'closures-empty', path: '/staff/closures', before: newCentre },
  { name: 'closures-add', path: '/staff/closures', act: tapping('staffRooms.closures.add') },
  {
    name: 'closures-weekdays',
    path: '/staff/closures',
    act: tapping('staffRooms.closures.weekdays'),
  },
  { name: 'closures-reopen', path: '/staff/closures', act: tapping('staffRooms.closures.reopen') },
  { name: 'hits', path: '/staff/closures/bookings', states: true, ...cycloneTomorrow },
  { name: 'hits-empty', path: '/staff/closures/bookings' },
  {
    name: 'hits-cancel',
    path: '/staff/closures/bookings',
    act: (page) => page.getByRole('button').last().click(),
    ...cycloneTomorrow,
  },

  { name: 'clients', path: '/staff/clients', states: true },
  {
    name: 'clients-empty',
    path: '/staff/clients',
    act: async (page, t) => {
      await field(page, t('staffClients.clients.search')).fill('O’Neil, 50%');
      await page.getByText(t('staffClients.clients.empty.title')).waitFor();
    },
  },
  { name: 'client', path: pageOf('client'), states: true },
  { name: 'client-empty', path: pageOf('newcomer') },
  { name: 'client-long', path: pageOf('longName') },
  {
    name: 'client-history',
    path: pageOf('longName'),
    act: (page, t) => button(page, t('staffClients.access.grant.title')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'client-access',
    path: pageOf('longName'),
    act: tapping('staffClients.access.grant.title'),
  },

  { name: 'settings', path: '/staff/settings', states: true },
  { name: 'settings-empty', path: '/staff/settings', before: newCentre },
  ...SETTINGS.map((section) => ({
    name: `settings-${section}`,
    path: '/staff/settings',
    act: tapping(`centre.settings.sections.${section}.title`),
  })),
].map((scene) => ({ ...scene, name: `centre-${scene.name}`, as: 'staff' }));
