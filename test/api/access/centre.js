import { insert } from '../../../dev/lib/database.js';
import { STAFF } from './callers.js';

const createClosure = () =>
  insert('closures', { start_date: '2040-12-20', end_date: '2040-12-20', reason: 'Holiday' });

export default {
  'table closures': { allow: STAFF, prepare: async () => (await createClosure()).id },
};
