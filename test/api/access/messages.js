import { randomUUID } from 'node:crypto';

import { openThread, openThreadWith, sendMessage } from '../../../dev/lib/threads.js';
import { OWNER, OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

const onOwnersThread =
  (args) =>
  async ({ owner }) => ({ p_thread_id: (await openThread(owner)).id, ...args });

export default {
  'table threads': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await openThread(owner)).id,
  },
  'table messages': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await sendMessage(owner, await openThread(owner))).id,
  },
  'rpc my_threads': { allow: SIGNED_IN },
  'rpc open_thread': { allow: SIGNED_IN, attempt: (caller) => openThread(caller) },
  'rpc open_thread_with': {
    allow: STAFF,
    prepare: ({ owner }) => owner,
    attempt: (caller, owner) => openThreadWith(caller, owner),
  },
  'rpc mark_thread_read': { allow: OWNER, prepare: onOwnersThread({ p_position: 1 }) },
  'rpc read_thread': { allow: OWNER_AND_STAFF, prepare: onOwnersThread() },
  'rpc send_message': {
    allow: OWNER_AND_STAFF,
    prepare: onOwnersThread({ p_body: 'Hello', p_request_id: randomUUID() }),
  },
  'rpc staff_inbox': { allow: STAFF },
  'rpc set_thread_status': {
    allow: STAFF,
    prepare: onOwnersThread({ p_status: 'closed', p_request_id: randomUUID() }),
  },
  'rpc remind_overdue_invoices': { allow: SERVER_ONLY },
  'rpc has_due_mail': { allow: SERVER_ONLY },
  'rpc claim_mail': { allow: SERVER_ONLY },
  'rpc settle_mail': { allow: SERVER_ONLY },
  'rpc forget_old_mail': { allow: SERVER_ONLY },
};
