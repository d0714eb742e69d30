import { insert } from '../../../dev/lib/database.js';
import { STAFF } from './callers.js';

const createClosure = () =>
  insert('closures', { start_date: '2040-12-20', end_date: '2040-12-20', reason: 'Holiday' });

export default {
  'table closures': { allow: STAFF, prepare: async () => (await createClosure()).id },
  'rpc search_clients': { allow: STAFF },
  'rpc staff_client': { allow: STAFF, prepare: ({ owner }) => ({ p_user_id: owner.id }) },
  'rpc set_staff': {
    allow: STAFF,
    prepare: ({ owner }) => ({ p_user_id: owner.id, p_is_staff: true }),
  },
};
