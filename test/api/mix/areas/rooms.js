import { dayFromToday } from '../../../../dev/lib/database.js';
import { roomArgs } from '../../../support/centre.js';
import { createRoom } from '../../../support/fixtures.js';
import { createExtra } from '../../../support/rooms.js';

let rooms, coffee;

export const setUp = async () => {
  rooms = [await createRoom(), await createRoom({ name: 'Room B', price_half_day_cents: 2550 })];
  coffee = await createExtra(rooms);
};

const anyDate = (world) => dayFromToday(world.int(1, 12));
const anyPlace = (world) => ({
  p_room_id: world.pick(rooms).id,
  p_slot: world.pick(['AM', 'PM', 'DAY']),
});
const anySlot = async (world) => ({ ...anyPlace(world), p_date: await anyDate(world) });
const anyOptions = (world) => ({
  extra_ids: world.pick([[], [coffee.id]]),
  people: world.int(1, 8),
});
const bookingOf = async (world, client = world.pick(world.clients)) =>
  (
    await world.anyRow(
      `select id from bookings where user_id = $1 and date >= private.today() and status = 'confirmed'
       order by date, slot`,
      [client.id],
    )
  ).id;
const anyHit = async (world) =>
  (await world.anyRow('select booking_id as id from private.bookings_hit order by 1')).id;

const by = (people, how) => (name, argsOf) => async (world) => {
  const person = world.pick(world[people]);
  return world[how](person, name, await argsOf(world, person));
};
const [client, clientOnce] = [by('clients', 'call'), by('clients', 'callOnce')];
const [staff, staffOnce] = [by('staff', 'call'), by('staff', 'callOnce')];

const anyMove = async (world, owner) => ({
  ...(await anySlot(world)),
  p_booking_id: await bookingOf(world, owner),
  p_options: anyOptions(world),
});

export const writes = {
  'book a room': clientOnce('book_room', async (world) => ({
    ...(await anySlot(world)),
    p_options: anyOptions(world),
  })),
  'book a series': clientOnce('book_room_dates', async (world) => ({
    ...anyPlace(world),
    p_dates: [await anyDate(world), await anyDate(world)],
  })),
  'book for a client': staffOnce('book_for_client', async (world) => ({
    ...(await anySlot(world)),
    p_user_id: world.pick(world.clients).id,
  })),
  'move a booking': clientOnce('move_booking', anyMove),
  'move a client’s booking': staffOnce('move_booking', (world) => anyMove(world)),
  'cancel some dates': client('cancel_booking_dates', async (world, owner) => ({
    p_booking_ids: [await bookingOf(world, owner), await bookingOf(world, owner)],
  })),
  'cancel a client’s booking': staff('cancel_booking', async (world) => ({
    p_booking_id: await bookingOf(world),
    p_reason: 'Leak',
  })),
  'watch a slot': client('watch_slot', anySlot),
  'stop watching a slot': client('unwatch_slot', anySlot),
  'block a slot': staffOnce('add_closure', async (world) => {
    const { p_date: date, ...place } = await anySlot(world);
    return { ...place, p_start_date: date, p_end_date: date, p_reason: 'Works' };
  }),
  'close a holiday': staffOnce('close_days', async (world) => ({
    p_days: JSON.stringify([{ date: await anyDate(world), reason: 'Holiday' }]),
  })),
  'reopen a room': staff('delete_closure', (world) =>
    world.anyRow('select id as p_closure_id from closures where end_date > private.today()'),
  ),
  'change the opening days': staff('set_open_weekdays', (world) => ({
    p_weekdays: [1, 2, 3, 4, 5, 6, world.pick([6, 7])],
  })),
  'honour a booking': staff('honour_bookings', async (world) => ({
    p_booking_ids: [await anyHit(world)],
  })),
  'cancel the bookings hit': staffOnce('cancel_bookings_hit', async (world) => ({
    p_booking_ids: [await anyHit(world), await anyHit(world)],
    p_reason: 'Closed',
  })),
  'reprice a room': staff('save_room', (world) =>
    roomArgs({ p_room_id: world.pick(rooms).id, p_price_half_day_cents: world.int(0, 9000) }),
  ),
  'reprice an extra': staffOnce('save_extra', (world) => ({
    p_extra_id: coffee.id,
    p_name: coffee.name,
    p_price_cents: world.int(0, 900),
    p_per_person: true,
    p_room_ids: coffee.room_ids,
  })),
};

export const invariants = {
  'no two bookings overlap': `
    select a.id from bookings a join bookings b on (a.room_id, a.date) = (b.room_id, b.date) and a.id < b.id
    where a.status = 'confirmed' and b.status = 'confirmed' and (a.slot = b.slot or 'DAY' in (a.slot, b.slot))`,
  'a standing booking has a live invoice for its date, room and extras': `
    select b.id from bookings b join invoices i on i.id = b.invoice_id
    where b.status = 'confirmed' and (i.status = 'void' or i.service_date <> b.date
      or i.total_ht_cents <> b.price_cents + (
        select coalesce(sum(e.price_cents * case when per_person then b.people else 1 end), 0)
        from jsonb_to_recordset(b.extras) as e (price_cents int, per_person boolean)))`,
  'a live room invoice bills a standing booking': `
    select i.number from invoices i left join bookings b on b.invoice_id = i.id and b.status = 'confirmed'
    where i.kind = 'room' and i.status <> 'void' and i.user_id is not null and b.id is null`,
};
