import { one } from '../../../dev/lib/database.js';
import { createStaff, PASSWORD } from '../../../dev/lib/people.js';
import { EVERYONE, SERVER_ONLY, SIGNED_IN } from './callers.js';

// The last staff account cannot leave.
const withColleague = () => createStaff().then(() => ({}));

export default {
  'table login_attempts': {
    allow: SERVER_ONLY,
    prepare: async ({ owner }) =>
      (await one('insert into login_attempts (email) values ($1) returning id', [owner.email])).id,
  },
  'rpc begin_login_attempt': { allow: SERVER_ONLY },
  'rpc end_login_attempt': { allow: SERVER_ONLY },
  'rpc forget_old_login_attempts': { allow: SERVER_ONLY },
  'rpc doubt_password': { allow: SERVER_ONLY },
  'rpc legal_links': { allow: SERVER_ONLY },
  'rpc update_profile': { allow: SIGNED_IN, prepare: () => ({ p_full_name: 'Camille' }) },
  'rpc set_language': { allow: SIGNED_IN, prepare: () => ({ p_language: 'fr' }) },
  'rpc deletion_preview': { allow: SIGNED_IN },
  'rpc delete_account': { allow: SIGNED_IN, prepare: withColleague },
  'function account delete': {
    allow: SIGNED_IN,
    prepare: () => withColleague().then(() => ({ password: PASSWORD })),
  },
  'function account sign-in': {
    allow: EVERYONE,
    prepare: ({ owner }) => ({ email: owner.email, password: PASSWORD }),
  },
  'function account check-password': { allow: SIGNED_IN, prepare: () => ({ password: PASSWORD }) },
  'function account doubt-password': {
    allow: EVERYONE,
    prepare: ({ owner }) => ({ email: owner.email }),
  },
  'function account legal-links': { allow: EVERYONE },
};
