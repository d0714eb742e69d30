import { dayFromToday } from '../lib/database.js';

// Days are counted from today.
const CLOSURES = [
  { room: 'vanille', from: 0, to: 0, slot: 'PM', reason: 'M. Fontaine, à l’accueil' },
  { room: 'lagon', from: 3, to: 5, reason: 'Remplacement de la climatisation' },
  { from: 23, to: 24, reason: 'Traitement anti-termites du bâtiment' },
];

export default ({ people: { staff }, rooms }) =>
  CLOSURES.map(({ room, from, to, slot, reason }) => ({
    daysAgo: 0,
    run: async () => {
      const { id } = await staff.rpcOnce('add_closure', {
        p_room_id: rooms[room]?.id,
        p_start_date: await dayFromToday(from),
        p_end_date: await dayFromToday(to),
        p_slot: slot,
        p_reason: reason,
      });
      const { items } = await staff.rpc('staff_bookings_hit', { p_closure_id: id });
      await staff.rpc('honour_bookings', { p_booking_ids: items.map((booking) => booking.id) });
    },
  }));
