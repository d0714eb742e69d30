import { randomUUID } from 'node:crypto';

import { dayFromToday, insert } from '../../../dev/lib/database.js';
import { createRecord } from '../../../dev/lib/people.js';
import { closureArgs, roomArgs, staffBookingArgs } from '../../support/centre.js';
import { bookRoom, createRoom } from '../../support/fixtures.js';
import { SERVER_ONLY, STAFF } from './callers.js';

const createClosure = () =>
  insert('closures', { start_date: '2040-12-20', end_date: '2040-12-20', reason: 'Holiday' });

const staffOnly = (prepare) => ({ allow: STAFF, prepare });

export default {
  'rpc staff_agenda': staffOnly(() => ({ p_date: '2040-12-20' })),
  'rpc book_for_client': staffOnly(async ({ owner }) =>
    staffBookingArgs(owner, await createRoom(), await dayFromToday(5)),
  ),

  'rpc staff_rooms': staffOnly(),
  'rpc save_room': staffOnly(() => roomArgs({ p_active: false })),
  'rpc unused_room_photos': { allow: SERVER_ONLY },

  'table closures': staffOnly(async () => (await createClosure()).id),
  'rpc staff_closures': staffOnly(),
  'rpc add_closure': staffOnly(async () => closureArgs(await dayFromToday(5))),
  'rpc delete_closure': staffOnly(async () => ({ p_closure_id: (await createClosure()).id })),
  'rpc set_open_weekdays': staffOnly(() => ({ p_weekdays: [1, 2, 3] })),
  'rpc staff_bookings_hit': staffOnly(),
  'rpc cancel_bookings_hit': staffOnly(async ({ owner }) => ({
    p_booking_ids: [(await bookRoom(owner)).id],
    p_reason: 'Works',
    p_request_id: randomUUID(),
  })),

  'rpc search_clients': staffOnly(),
  'rpc staff_client': staffOnly(({ owner }) => ({ p_user_id: owner.id })),
  'rpc add_client': staffOnly(() => ({
    p_details: { full_name: 'Firmin Lebon' },
    p_request_id: randomUUID(),
  })),
  'rpc update_client': staffOnly(({ owner }) => ({
    p_user_id: owner.id,
    p_details: { full_name: 'Firmin Lebon' },
  })),
  'rpc delete_client': staffOnly(async () => ({ p_user_id: (await createRecord()).id })),
  'rpc set_staff': staffOnly(({ owner }) => ({ p_user_id: owner.id, p_is_staff: true })),

  'rpc update_centre': staffOnly(() => ({ p_changes: { name: 'Barachois' } })),
};
