import { dayFromToday } from '../lib/database.js';

// Days are counted from today, and chosen to miss every booking of the demo.
const CLOSURES = [
  { room: 'lagon', from: 3, to: 5, reason: 'Remplacement de la climatisation' },
  { from: 23, to: 24, reason: 'Traitement anti-termites du bâtiment' },
];

export default ({ people, rooms }) =>
  CLOSURES.map(({ room, from, to, reason }) => ({
    daysAgo: 0,
    run: async () =>
      people.staff.rpcOnce('add_closure', {
        p_room_id: rooms[room]?.id,
        p_start_date: await dayFromToday(from),
        p_end_date: await dayFromToday(to),
        p_reason: reason,
      }),
  }));
