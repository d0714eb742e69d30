import { readdirSync } from 'node:fs';

import { emptyCentre, sql } from '../../dev/lib/database.js';
import { createClaimant, createPerson, signedOut } from '../../dev/lib/people.js';
import { EVERYONE } from './access/callers.js';
import rules from './access/index.js';

// Being turned away, as opposed to failing for another reason, which would prove nothing.
const DENIALS = ['42501', '403', '404', 'not_signed_in', 'staff_only', 'not_found'];

const names = async (query) => (await sql(query)).map(({ name }) => name);

// Names that start with an underscore belong to the local stack.
const FUNCTIONS = `from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`;

const edgeFunctionActions = async () => {
  const caller = await createPerson();
  const folders = readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));
  const lists = await Promise.all(
    folders.map(async (name) => {
      const { details } = await caller.invoke(name, { action: 'unknown' }).catch((error) => error);
      return (
        details?.actions?.map((action) => `function ${name} ${action}`) ?? [`function ${name}`]
      );
    }),
  );
  return lists.flat();
};

test('every table, RPC, function action and storage folder has a rule', async () => {
  const surface = [
    ...(await names(
      `select 'table ' || table_name as name from information_schema.tables where table_schema = 'public'`,
    )),
    ...(await names(`select 'rpc ' || proname as name ${FUNCTIONS}`)),
    ...(await names(
      `select concat_ws(' ', 'storage', folder, unnest('{add,read}'::text[])) as name from private.file_folders`,
    )),
    ...(await names(
      `select 'storage ' || id || ' add' as name from storage.buckets where id <> 'files'`,
    )),
    ...(await edgeFunctionActions()),
  ];
  expect(Object.keys(rules).sort()).toEqual(surface.sort());
});

const isServerRpc = ([key, { allow }]) => key.startsWith('rpc ') && allow.length === 0;

test('RPCs meant for the server are granted to nobody else', async () => {
  const closed = await names(`select 'rpc ' || proname as name ${FUNCTIONS}
    and not has_function_privilege('authenticated', oid, 'execute')
    and not has_function_privilege('anon', oid, 'execute')`);
  expect(closed.sort()).toEqual(
    Object.entries(rules)
      .filter(isServerRpc)
      .map(([key]) => key)
      .sort(),
  );
});

const attempts = {
  table: (name) => async (caller, id) => {
    const { data, error } = await caller.supabase.from(name).select('id').eq('id', id);
    if (!data?.length) throw error ?? { code: 'not_found' };
  },
  rpc: (name) => (caller, args) => caller.rpc(name, args),
  function: (name, action) => (caller, body) => caller.invoke(name, { action, ...body }),
};

test.each(Object.entries(rules).filter((rule) => !isServerRpc(rule)))('%s', async (key, rule) => {
  const [kind, ...target] = key.split(' ');
  const attempt = rule.attempt ?? attempts[kind](...target);
  const admitted = [];

  for (const who of EVERYONE) {
    await emptyCentre();
    // Two of them began without a login, so a rule that takes a login for a profile fails here.
    const [owner, other, staff] = await Promise.all([
      createClaimant(),
      createPerson(),
      createClaimant({ full_name: 'Nadia Payet', is_staff: true }),
    ]);
    const callers = { signedOut: signedOut(), owner, other, staff };
    const subject = await rule.prepare?.(callers);
    try {
      await attempt(callers[who], subject);
      admitted.push(who);
    } catch (error) {
      if (!DENIALS.includes(error.code)) throw new Error(`${who}: ${error.code} ${error.message}`);
    }
  }
  expect(admitted).toEqual(rule.allow);
});
