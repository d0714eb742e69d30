import { dayFromToday, sql } from '../lib/database.js';

const COFFEE = 'Pause café';
const RAIN = 'Vigilance fortes pluies : la terrasse est fermée.';

// Who, room, slot, its days counted from today, how many days ago it was booked, and what else
// happened: its options, a move to another day, or a cancellation, which has a reason if staff made it.
const BOOKINGS = [
  ['client', 'mafate', 'AM', [-33], 40],
  ['client', 'lagon', 'DAY', [-19], 27],
  ['client', 'vanille', 'PM', [-4], 12],
  ['client', 'mafate', 'AM', [1], 6],
  [
    'client',
    'varangue',
    'PM',
    [8],
    3,
    { extras: [COFFEE, 'Vidéoprojecteur'], people: 14, note: 'Café à 15 h 30, merci.' },
  ],
  ['client', 'lagon', 'DAY', [14], 1, { movedTo: 15 }],
  ['client', 'vanille', 'AM', [19, 26, 33, 40], 1],
  [
    'longName',
    'fournaise',
    'DAY',
    [1],
    9,
    { extras: [COFFEE, 'Déjeuner créole'], people: 32, note: 'Quatre repas végétariens.' },
  ],
  ['longName', 'varangue', 'AM', [12], 2],
  ['yanis', 'mafate', 'DAY', [0], 5, { extras: [COFFEE], people: 6 }],
  ['elodie', 'vanille', 'AM', [0], 4],
  ['samuel', 'lagon', 'PM', [0], 8],
  ['elodie', 'lagon', 'AM', [1], 2],
  ['yanis', 'mafate', 'AM', [4, 11, 18, 25], 5],
  ['samuel', 'mafate', 'DAY', [6, 13, 20, 27], 7],
  ['elodie', 'mafate', 'PM', [7, 14, 22], 2],
  ['samuel', 'fournaise', 'DAY', [5, 6, 19], 10],
  ['elodie', 'vanille', 'PM', [4, 7, 11, 21], 3],
  ['yanis', 'varangue', 'AM', [2, 9, 16, 23], 4],
  ['client', 'vanille', 'AM', [10], 9, { cancelledAgo: 2 }],
  ['client', 'varangue', 'DAY', [-11], 24, { cancelledAgo: 13, reason: RAIN }],
  ['samuel', 'lagon', 'AM', [17], 6, { cancelledAgo: 1 }],
];

// Who, room, slot and day. The second has freed up since.
const WATCHES = [
  ['client', 'mafate', 'AM', 18],
  ['longName', 'lagon', 'AM', 17],
];
const WATCHED_AGO = 2;

const optionsOf = async ({ extras = [], people, note }) => ({
  extra_ids: (await sql('select id from extras where name = any ($1)', [extras])).map(
    ({ id }) => id,
  ),
  people,
  note,
});

export default ({ people, rooms }) => [
  ...BOOKINGS.flatMap(([who, room, slot, days, daysAgo, story = {}]) => {
    const { movedTo, cancelledAgo, reason } = story;
    const place = { p_room_id: rooms[room].id, p_slot: slot };
    let booking;
    const book = async () => {
      [booking] = await people[who].rpcOnce('book_room_dates', {
        ...place,
        p_dates: await Promise.all(days.map((day) => dayFromToday(day + daysAgo))),
        p_options: await optionsOf(story),
      });
    };
    const move = async () =>
      people[who].rpcOnce('move_booking', {
        ...place,
        p_booking_id: booking.id,
        p_date: await dayFromToday(movedTo),
      });
    const cancel = () =>
      people[reason ? 'staff' : who].rpc('cancel_booking', {
        p_booking_id: booking.id,
        p_reason: reason,
      });
    return [
      { daysAgo, run: book },
      movedTo && { daysAgo: 0, run: move },
      cancelledAgo && { daysAgo: cancelledAgo, run: cancel },
    ].filter(Boolean);
  }),
  ...WATCHES.map(([who, room, slot, day]) => ({
    daysAgo: WATCHED_AGO,
    run: async () =>
      people[who].rpc('watch_slot', {
        p_room_id: rooms[room].id,
        p_slot: slot,
        p_date: await dayFromToday(day + WATCHED_AGO),
      }),
  })),
];
