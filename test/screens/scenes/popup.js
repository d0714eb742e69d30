import { MARKETS } from '../../../dev/demo/markets.js';
import { one, sql } from '../../../dev/lib/database.js';
import { button } from '../../support/browser.js';

const eventId = async (market) =>
  (await one('select id from popup_events where title = $1', [MARKETS[market].title])).id;

const event = (market) => async () => `/events/${await eventId(market)}`;
const staffEvent =
  (market, rest = '') =>
  async () =>
    `/staff${await event(market)()}${rest}`;

const form = (market, label) => async () => {
  const id = await eventId(market);
  const spot = await one('select id from spots where event_id = $1 and label = $2', [id, label]);
  return `/events/${id}/apply/${spot.id}`;
};

const review = (market, label) => async () => {
  const { id } = await one(
    `select id from applications where event_id = $1 and pinned_spot ->> 'label' = $2`,
    [await eventId(market), label],
  );
  return `/staff/applications/${id}`;
};

const tapping = (key) => (page, t) => button(page, t(key)).first().click();
const picking = (label) => (page) => page.getByRole('button', { name: ` ${label},` }).click();
const mapDrawn = (page) => page.getByTestId('dense-grid').getByLabel(' A1,').waitFor();

const holding = (then) => ({
  path: event('makers'),
  act: async (page, t) => {
    await picking('B3')(page);
    await page.getByRole('timer').waitFor();
    await then?.(page, t);
  },
  after: () =>
    sql(
      `update spots set status = 'available', held_by = null, held_until = null where held_by is not null`,
    ),
});

const emptied = (rpc) => (page) =>
  page.route(`**/rpc/${rpc}`, (route) =>
    route.fulfill({
      json: { items: [], next: null },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );

const clientScenes = [
  { name: 'events', path: '/events', states: true },
  { name: 'events-empty', path: '/events', before: emptied('open_events') },
  { name: 'map', path: event('makers'), act: mapDrawn, states: true },
  { name: 'map-held', ...holding() },
  { name: 'map-400', as: 'newcomer', path: event('fair'), act: mapDrawn },
  { name: 'map-applied', path: event('fair'), act: mapDrawn },
  { name: 'map-over', as: 'newcomer', path: event('past'), act: mapDrawn },
  { name: 'map-about', path: event('makers'), act: tapping('popup.event.about') },
  { name: 'map-list', path: event('makers'), act: tapping('popup.list.open') },
  { name: 'form', ...holding(tapping('popup.hold.apply')) },
  {
    name: 'form-lapsed',
    as: 'newcomer',
    path: form('makers', 'B3'),
    act: tapping('popup.form.submit'),
    states: true,
  },
  { name: 'form-taken', as: 'longName', path: form('fair', 'C5') },
  { name: 'applications', path: '/applications', states: true },
  { name: 'applications-long', as: 'longName', path: '/applications' },
  { name: 'applications-empty', as: 'newcomer', path: '/applications' },
  { name: 'applications-withdraw', path: '/applications', act: tapping('popup.withdraw.open') },
];

const staffScenes = [
  { name: 'queue', path: '/staff/applications', states: true },
  { name: 'queue-empty', path: '/staff/applications', before: emptied('staff_applications') },
  { name: 'review', path: review('makers', 'A3'), act: mapDrawn, states: true },
  { name: 'review-long', path: review('night', 'C1'), act: mapDrawn },
  { name: 'accept', path: review('makers', 'A3'), act: tapping('popup.accept.open') },
  { name: 'reject', path: review('makers', 'A3'), act: tapping('popup.reject.open') },
  { name: 'cancel', path: review('night', 'C1'), act: tapping('popup.cancel.open') },
  { name: 'events', path: '/staff/events', states: true },
  { name: 'events-empty', path: '/staff/events', before: emptied('staff_events') },
  { name: 'event', path: staffEvent('makers'), states: true },
  { name: 'event-new', path: staffEvent('unplanned') },
  { name: 'event-edit', path: staffEvent('makers'), act: tapping('popup.manage.edit') },
  { name: 'event-close', path: staffEvent('fair'), act: tapping('popup.closeEvent.open') },
  { name: 'map', path: staffEvent('makers', '/map'), act: mapDrawn, states: true },
  { name: 'map-empty', path: staffEvent('unplanned', '/map') },
  { name: 'map-grid', path: staffEvent('unplanned', '/map'), act: tapping('popup.grid.open') },
  { name: 'map-copy', path: staffEvent('unplanned', '/map'), act: tapping('popup.copy.open') },
  { name: 'map-spot', path: staffEvent('makers', '/map'), act: picking('A1') },
  { name: 'map-taken', path: staffEvent('makers', '/map'), act: picking('A2') },
];

export default [
  ...clientScenes.map((scene) => ({ as: 'client', ...scene, name: `popup-${scene.name}` })),
  ...staffScenes.map((scene) => ({ as: 'staff', ...scene, name: `popup-staff-${scene.name}` })),
];
