import { randomUUID } from 'node:crypto';

import { dayFromToday } from '../../../dev/lib/database.js';
import { bookRoom, createRoom } from '../../support/fixtures.js';
import { OWNER_AND_STAFF, SIGNED_IN } from './callers.js';

const freeSlot = async () => ({
  p_room_id: (await createRoom()).id,
  p_slot: 'AM',
  p_date: await dayFromToday(5),
});

export default {
  'table rooms': { allow: SIGNED_IN, prepare: async () => (await createRoom()).id },
  'table bookings': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await bookRoom(owner)).id,
  },
  'rpc my_bookings': { allow: SIGNED_IN },
  'rpc booking_detail': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ p_booking_id: (await bookRoom(owner)).id }),
  },
  'rpc list_rooms': { allow: SIGNED_IN },
  'rpc room_availability': {
    allow: SIGNED_IN,
    prepare: async () => ({ p_room_id: (await createRoom()).id }),
  },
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
};
