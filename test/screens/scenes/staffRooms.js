import { dayFromToday, one, sql } from '../../../dev/lib/database.js';
import { answering, button, card, field } from '../../support/browser.js';
import { createRoom } from '../../support/fixtures.js';

const SPARE = 'Salle Cilaos';

const tap = (page, name) => card(page, name).first().click();

export default [
  {
    name: 'agenda-dates',
    path: async () => `/staff/agenda?date=${await dayFromToday(2)}`,
    act: async (page, t) => {
      await tap(page, `${t('staffRooms.agenda.book')} Salle Mafate`);
      await button(page, t('rooms.weekly.title')).click();
    },
  },
  {
    name: 'agenda-block',
    path: async () => `/staff/agenda?date=${await dayFromToday(120)}`,
    act: (page, t) => tap(page, t('staffRooms.blocks.add')),
  },
  { name: 'agenda-blocked', path: '/staff/agenda', act: (page) => tap(page, 'M. Fontaine') },
  {
    name: 'holidays',
    path: '/staff/closures',
    act: (page, t) => tap(page, t('staffRooms.holidays.title')),
  },
  { name: 'extras', path: '/staff/extras', states: true },
  {
    name: 'extras-empty',
    path: '/staff/extras',
    before: answering('staff_extras', (reply) => ({ ...reply, items: [] })),
  },
  { name: 'extras-edit', path: '/staff/extras', act: (page) => tap(page, 'Déjeuner créole') },
  {
    name: 'room-doubts',
    before: () => createRoom({ name: SPARE, active: false }),
    path: async () =>
      `/staff/room/${(await one('select id from rooms where name = $1', [SPARE])).id}`,
    act: async (page, t) => {
      await field(page, t('staffRooms.rooms.form.name')).fill('salle mafate');
      await field(page, t('staffRooms.rooms.form.dayPrice')).fill('10');
    },
    after: () => sql('delete from rooms where name = $1', [SPARE]),
  },
].map((scene) => ({ ...scene, name: `centre-${scene.name}`, as: 'staff' }));
