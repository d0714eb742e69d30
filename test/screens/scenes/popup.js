import { MARKETS } from '../../../dev/demo/markets.js';
import { one, sql } from '../../../dev/lib/database.js';
import { button, card, tab } from '../../support/browser.js';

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

const application = (market, label) => async () => {
  const { id } = await one(
    `select id from applications where event_id = $1 and pinned_spot ->> 'label' = $2`,
    [await eventId(market), label],
  );
  return `/applications/${id}`;
};
const review = (market, label) => async () => `/staff${await application(market, label)()}`;

const tapping = (key) => (page, t) => button(page, t(key)).first().click();
const picking = (label) => (page) => page.getByRole('button', { name: ` ${label},` }).click();
const opening = (key) => (page, t) => card(page, t(key)).first().click();
const inTurn =
  (...steps) =>
  async (page, t) => {
    for (const step of steps) await step(page, t);
  };
const layout = (page, t) => tab(page, t('popup.map.views.layout')).click();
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
      `select private.set_spot_status(id, 'available') from spots where held_by is not null and label = 'B3'`,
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
  {
    name: 'map-about',
    path: event('makers'),
    act: (page) => card(page, MARKETS.makers.hours).click(),
  },
  { name: 'map-list', path: event('makers'), act: tapping('popup.list.open') },
  { name: 'form', ...holding(tapping('popup.hold.apply')) },
  {
    name: 'form-lapsed',
    as: 'newcomer',
    path: form('makers', 'B3'),
    act: tapping('popup.form.submit'),
    states: true,
  },
  { name: 'map-full', path: event('full'), act: mapDrawn },
  { name: 'map-waiting', as: 'longName', path: event('full'), act: mapDrawn },
  { name: 'map-offer', as: 'samuel', path: event('full'), act: mapDrawn },
  { name: 'map-small', as: 'newcomer', path: event('night'), act: mapDrawn },
  {
    name: 'form-required',
    as: 'elodie',
    path: form('fair', 'A1'),
    act: (page, t) => card(page, t('popup.form.billing')).scrollIntoViewIfNeeded(),
  },
  { name: 'stall', path: application('postponed', 'A3'), states: true },
  {
    name: 'stall-withdraw',
    path: application('postponed', 'A3'),
    act: tapping('popup.withdraw.open'),
  },
  { name: 'stall-pending', path: application('fair', 'H9') },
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
  { name: 'event-full', path: staffEvent('full') },
  { name: 'event-cancelled', path: staffEvent('cancelled') },
  { name: 'event-note', path: staffEvent('full'), act: opening('popup.note.open') },
  { name: 'event-postpone', path: staffEvent('full'), act: opening('popup.postpone.open') },
  { name: 'event-call-off', path: staffEvent('makers'), act: opening('popup.cancelEvent.open') },
  { name: 'waiting', path: staffEvent('full', '/waiting'), states: true },
  { name: 'waiting-empty', path: staffEvent('makers', '/waiting') },
  { name: 'roster', path: staffEvent('today', '/roster'), states: true },
  { name: 'roster-long', path: staffEvent('makers', '/roster') },
  { name: 'roster-empty', path: staffEvent('unplanned', '/roster') },
  {
    name: 'roster-export',
    path: staffEvent('today', '/roster'),
    act: tapping('popup.roster.export'),
  },
  { name: 'map-full', path: staffEvent('full', '/map'), act: mapDrawn },
  { name: 'map-offer', path: staffEvent('full', '/map'), act: picking('A4') },
  {
    name: 'map-give',
    path: staffEvent('makers', '/map'),
    act: inTurn(picking('A1'), opening('popup.allocate.open')),
  },
  {
    name: 'map-swap',
    path: staffEvent('full', '/map'),
    act: inTurn(picking('A1'), opening('popup.move.open'), picking('B2')),
  },
  {
    name: 'map-layout',
    path: staffEvent('makers', '/map'),
    act: inTurn(layout, picking('B2'), picking('B3')),
  },
  {
    name: 'map-spot',
    path: staffEvent('makers', '/map'),
    act: inTurn(layout, picking('A1'), tapping('common.edit')),
  },
  {
    name: 'map-add',
    path: staffEvent('night', '/map'),
    act: inTurn(layout, (page, t) =>
      button(page, t('popup.editor.addAt', { row: 0, col: 1 })).click(),
    ),
  },
  { name: 'map-taken', path: staffEvent('makers', '/map'), act: picking('A2') },
];

export default [
  ...clientScenes.map((scene) => ({ as: 'client', ...scene, name: `popup-${scene.name}` })),
  ...staffScenes.map((scene) => ({ as: 'staff', ...scene, name: `popup-staff-${scene.name}` })),
];
