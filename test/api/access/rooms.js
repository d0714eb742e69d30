import { randomUUID } from 'node:crypto';

import { dayFromToday } from '../../../dev/lib/database.js';
import { bookRoom, createRoom } from '../../support/fixtures.js';
import { bookDates, createExtra, moveArgs } from '../../support/rooms.js';
import { OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

const freeSlot = async () => ({
  p_room_id: (await createRoom()).id,
  p_slot: 'AM',
  p_date: await dayFromToday(5),
});

const newRoom = async () => ({ p_room_id: (await createRoom()).id });

const ownBooking = async ({ owner }) => ({ p_booking_id: (await bookRoom(owner)).id });

export default {
  'table rooms': { allow: SIGNED_IN, prepare: async () => (await createRoom()).id },
  'table bookings': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await bookRoom(owner)).id,
  },
  'rpc my_bookings': { allow: SIGNED_IN },
  'rpc booking_detail': { allow: OWNER_AND_STAFF, prepare: ownBooking },
  'rpc list_rooms': { allow: SIGNED_IN },
  'rpc room_availability': { allow: SIGNED_IN, prepare: newRoom },
  'rpc room_alternatives': { allow: SIGNED_IN, prepare: freeSlot },
  'rpc weekly_preview': { allow: SIGNED_IN, prepare: freeSlot },
  'rpc book_room': {
    allow: SIGNED_IN,
    prepare: async () => ({ ...(await freeSlot()), p_request_id: randomUUID() }),
  },
  'rpc book_room_dates': {
    allow: SIGNED_IN,
    prepare: async () => {
      const { p_date: date, ...slot } = await freeSlot();
      return { ...slot, p_dates: [date], p_request_id: randomUUID() };
    },
  },
  'rpc cancel_booking': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ p_booking_id: (await bookRoom(owner)).id, p_reason: 'Works' }),
  },
  'function cancellations cancel-booking': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ bookingId: (await bookRoom(owner)).id, reason: 'Works' }),
  },
  'rpc cancel_booking_dates': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({
      p_booking_ids: [(await bookRoom(owner)).id],
      p_reason: 'Works',
    }),
  },
  'function cancellations cancel-bookings': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ bookingIds: [(await bookRoom(owner)).id], reason: 'Works' }),
  },
  'rpc booking_availability': { allow: OWNER_AND_STAFF, prepare: ownBooking },
  'rpc move_booking': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => moveArgs(await bookRoom(owner), { p_slot: 'PM' }),
  },
  'rpc booking_series': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => {
      const dates = [await dayFromToday(5), await dayFromToday(6)];
      return { p_series_id: (await bookDates(owner, await createRoom(), dates))[0].series_id };
    },
  },
  'rpc watch_slot': { allow: SIGNED_IN, prepare: freeSlot },
  'rpc unwatch_slot': { allow: SIGNED_IN, prepare: freeSlot },
  'rpc tell_slot_watchers': { allow: SERVER_ONLY },
  'rpc remind_bookings': { allow: SERVER_ONLY },

  'table extras': { allow: STAFF, prepare: async () => (await createExtra([])).id },
  'rpc staff_extras': { allow: STAFF },
  'rpc save_extra': {
    allow: STAFF,
    prepare: () => ({
      p_name: 'Projector',
      p_price_cents: 1500,
      p_per_person: false,
      p_room_ids: [],
      p_request_id: randomUUID(),
    }),
  },
  'rpc delete_extra': {
    allow: STAFF,
    prepare: async () => ({ p_extra_id: (await createExtra([])).id }),
  },
  'rpc delete_room': { allow: STAFF, prepare: newRoom },
  'rpc close_days': {
    allow: STAFF,
    prepare: async () => ({
      p_days: [{ date: await dayFromToday(5), reason: 'Holiday' }],
      p_request_id: randomUUID(),
    }),
  },
  'rpc honour_bookings': {
    allow: STAFF,
    prepare: async ({ owner }) => ({ p_booking_ids: [(await bookRoom(owner)).id] }),
  },
};
