import { dayFromToday } from '../lib/database.js';

// Who, room, slot, its day counted from today, and how many days ago it was booked.
const BOOKINGS = [
  ['client', 'mafate', 'AM', -33, 40],
  ['client', 'lagon', 'DAY', -19, 27],
  ['client', 'vanille', 'PM', -4, 12],
  ['client', 'mafate', 'AM', 1, 6],
  ['client', 'varangue', 'PM', 8, 3],
  ['client', 'lagon', 'DAY', 15, 1],
  ['longName', 'fournaise', 'DAY', 1, 9],
  ['longName', 'varangue', 'AM', 12, 2],
  ['yanis', 'mafate', 'DAY', 0, 5],
  ['elodie', 'vanille', 'AM', 0, 4],
  ['samuel', 'lagon', 'PM', 0, 8],
  ['elodie', 'lagon', 'AM', 1, 2],
  ...[4, 11, 18, 25].map((day) => ['yanis', 'mafate', 'AM', day, 5]),
  ...[6, 13, 20, 27].map((day) => ['samuel', 'mafate', 'DAY', day, 7]),
  ...[7, 14, 22].map((day) => ['elodie', 'mafate', 'PM', day, 2]),
  ...[5, 6, 19].map((day) => ['samuel', 'fournaise', 'DAY', day, 10]),
  ...[4, 7, 11, 21].map((day) => ['elodie', 'vanille', 'PM', day, 3]),
  ...[2, 9, 16].map((day) => ['yanis', 'varangue', 'AM', day, 4]),
];

// The same, then how many days ago it was cancelled, and why when staff did it.
const CANCELLED = [
  ['client', 'vanille', 'AM', 10, 9, 2],
  ['client', 'varangue', 'DAY', -11, 24, 13, 'Vigilance fortes pluies : la terrasse est fermée.'],
];

export default ({ people, rooms }) =>
  [...BOOKINGS, ...CANCELLED].flatMap(([who, room, slot, day, daysAgo, cancelledAgo, reason]) => {
    let booking;
    const book = async () => {
      booking = await people[who].rpcOnce('book_room', {
        p_room_id: rooms[room].id,
        p_slot: slot,
        p_date: await dayFromToday(day + daysAgo),
      });
    };
    const cancel = () =>
      people[reason ? 'staff' : who].rpc('cancel_booking', {
        p_booking_id: booking.id,
        p_reason: reason,
      });
    return [
      { daysAgo, run: book },
      ...(cancelledAgo ? [{ daysAgo: cancelledAgo, run: cancel }] : []),
    ];
  });
