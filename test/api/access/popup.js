import { randomUUID } from 'node:crypto';

import { accept, applicationFor, apply, createEvent, postponement } from '../../support/popup.js';
import { OWNER, OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

const TERMS = { p_width_m: 3, p_depth_m: 2, p_price_cents: 4500 };

const newSpot = async () => (await createEvent()).spots.B3;
const onSpot = async () => ({ p_spot_id: (await newSpot()).id });
const onEvent = (args) => async () => ({ p_event_id: (await createEvent()).id, ...args });
const onApplication =
  (args) =>
  async ({ owner }) => ({ p_application_id: (await apply(owner)).id, ...args });
const onAccepted =
  (args) =>
  async ({ owner, staff }) => ({
    p_application_id: (await accept(staff, await apply(owner))).id,
    ...args,
  });
const exported = { allow: STAFF, prepare: async () => ({ eventId: (await createEvent()).id }) };

export default {
  'table popup_events': { allow: SIGNED_IN, prepare: async () => (await createEvent()).id },
  'table spots': { allow: SIGNED_IN, prepare: async () => (await newSpot()).id },
  'table applications': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await apply(owner)).id,
  },
  'rpc open_events': { allow: SIGNED_IN },
  'rpc event_map': { allow: SIGNED_IN, prepare: onEvent() },
  'rpc hold_spot': { allow: SIGNED_IN, prepare: onSpot },
  'rpc release_spot': { allow: SIGNED_IN, prepare: onEvent() },
  'rpc expire_holds': { allow: SERVER_ONLY },
  'rpc my_applications': { allow: SIGNED_IN },
  'rpc submit_application': {
    allow: SIGNED_IN,
    prepare: async () => applicationFor(await newSpot()),
  },
  'rpc withdraw_application': { allow: OWNER, prepare: onApplication() },
  'rpc staff_applications': { allow: STAFF },
  'rpc staff_application': { allow: STAFF, prepare: onApplication() },
  'rpc accept_application': { allow: STAFF, prepare: onApplication() },
  'rpc reject_application': { allow: STAFF, prepare: onApplication({ p_reason: 'Full' }) },
  'rpc cancel_allocation': { allow: STAFF, prepare: onAccepted({ p_reason: 'Works' }) },
  'rpc staff_events': { allow: STAFF },
  'rpc staff_event': { allow: STAFF, prepare: onEvent() },
  'rpc save_event': {
    allow: STAFF,
    prepare: () => ({
      p_title: 'Market',
      p_description: '',
      p_start_date: '2100-05-01',
      p_end_date: '2100-05-02',
      p_apply_deadline: '2100-04-20T14:00:00Z',
      p_request_id: randomUUID(),
    }),
  },
  'rpc set_event_status': { allow: STAFF, prepare: onEvent({ p_status: 'closed' }) },
  'rpc delete_event': { allow: STAFF, prepare: onEvent() },
  'rpc generate_spots': { allow: STAFF, prepare: onEvent({ p_rows: 2, p_cols: 2, ...TERMS }) },
  'rpc copy_spots': {
    allow: STAFF,
    prepare: async () => onEvent({ p_from_event_id: (await createEvent()).id })(),
  },
  'rpc save_spot': {
    allow: STAFF,
    prepare: onEvent({ p_row: 1, p_col: 1, p_label: 'A1', ...TERMS }),
  },
  'rpc update_spots': { allow: STAFF, prepare: onEvent({ p_spot_ids: [] }) },
  'rpc block_spots': { allow: STAFF, prepare: onEvent({ p_spot_ids: [] }) },
  'rpc remove_spots': { allow: STAFF, prepare: onEvent({ p_spot_ids: [] }) },
  'rpc set_landmark': { allow: STAFF, prepare: onEvent({ p_row: 0, p_col: 1, p_kind: 'stage' }) },
  'rpc join_waiting_list': {
    allow: SIGNED_IN,
    prepare: async () => ({ p_event_id: (await createEvent({ rows: 0 })).id }),
  },
  'rpc leave_waiting_list': { allow: SIGNED_IN, prepare: onEvent() },
  'rpc staff_waiting_list': { allow: STAFF, prepare: onEvent() },
  'rpc release_client': {
    allow: STAFF,
    prepare: ({ owner }) => onEvent({ p_user_id: owner.id })(),
  },
  'rpc my_application': { allow: OWNER, prepare: onApplication() },
  'rpc mark_application_read': { allow: OWNER, prepare: onApplication({ p_count: 1 }) },
  'rpc reschedule_event': {
    allow: STAFF,
    prepare: async () => postponement(await createEvent()),
  },
  'rpc cancel_event': { allow: STAFF, prepare: onEvent({ p_reason: 'Cyclone' }) },
  'rpc write_to_exhibitors': {
    allow: STAFF,
    prepare: onEvent({ p_body: 'Hello', p_request_id: randomUUID() }),
  },
  'rpc allocate_spot': {
    allow: STAFF,
    prepare: async ({ owner }) => ({
      ...(await onSpot()),
      p_user_id: owner.id,
      p_brand_name: 'Zanana',
      p_category: 'Jams',
      p_request_id: randomUUID(),
    }),
  },
  'rpc move_exhibitor': {
    allow: STAFF,
    prepare: async ({ owner }) => {
      const { A1, A2 } = (await createEvent()).spots;
      return { p_application_id: (await apply(owner, A1)).id, p_spot_id: A2.id };
    },
  },
  'rpc event_roster': { allow: STAFF, prepare: onEvent() },
  'rpc set_arrived': { allow: STAFF, prepare: onAccepted() },
  'function markets roster-pdf': exported,
  'function markets roster-csv': exported,
  'rpc remove_spot': { allow: STAFF, prepare: onSpot },
};
