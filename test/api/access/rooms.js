import { randomUUID } from 'node:crypto';

import { dayFromToday } from '../../../dev/lib/database.js';
import { bookRoom, createRoom } from '../../support/fixtures.js';
import { OWNER_AND_STAFF, SIGNED_IN } from './callers.js';

const newBooking = async () => ({
  p_room_id: (await createRoom()).id,
  p_slot: 'AM',
  p_request_id: randomUUID(),
});

export default {
  'table rooms': { allow: SIGNED_IN, prepare: async () => (await createRoom()).id },
  'table bookings': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await bookRoom(owner)).id,
  },
  'rpc my_bookings': { allow: SIGNED_IN },
  'rpc book_room': {
    allow: SIGNED_IN,
    prepare: async () => ({ ...(await newBooking()), p_date: await dayFromToday(5) }),
  },
  'rpc book_room_dates': {
    allow: SIGNED_IN,
    prepare: async () => ({ ...(await newBooking()), p_dates: [await dayFromToday(5)] }),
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
