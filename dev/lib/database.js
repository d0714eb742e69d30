import pg from 'pg';

import { localStack } from './stack.js';

pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let pool;

export const connections = () =>
  (pool ??= new pg.Pool({
    connectionString: localStack().databaseUrl,
    max: 60,
    allowExitOnIdle: true,
  })
    // An idle connection dies when the database is reset; the pool replaces it.
    .on('error', () => {}));

export const disconnect = async () => {
  await pool?.end();
  pool = undefined;
};

/** Runs SQL as the database's owner and gives its rows. */
export const sql = async (text, values) => (await connections().query(text, values)).rows;

export const one = async (text, values) => (await sql(text, values))[0];

export const insert = (table, row) => {
  const columns = Object.keys(row).map((name) => `"${name}"`);
  const slots = columns.map((_, index) => `$${index + 1}`);
  return one(`insert into ${table} (${columns}) values (${slots}) returning *`, Object.values(row));
};

const replaceClock = (expression) =>
  sql(`create or replace function private.now() returns timestamptz
       language sql stable as $$ select ${expression} $$`);

/** Stops the server's clock at an instant. */
export const setClock = (instant) =>
  replaceClock(`timestamptz '${new Date(instant).toISOString()}'`);

/** Keeps the server's clock running, an interval such as `'-3 days'` away from the real one. */
export const shiftClock = (interval) => replaceClock(`pg_catalog.now() + interval '${interval}'`);

export const restoreClock = () => replaceClock('pg_catalog.now()');

/** The Réunion date so many days from the server's today. */
export const dayFromToday = async (days) =>
  (await one('select private.today() + $1::int as day', [days])).day;

/** The tables that hold a centre's data. */
export const centreTables = async () =>
  (
    await sql(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname in ('public', 'private')
        or schemaname = 'auth' and tablename in ('users', 'identities', 'sessions', 'refresh_tokens')
        or schemaname = 'storage' and tablename = 'objects'`)
  ).map(({ name }) => name);

/** Erases every row, then runs `refill`, in one transaction with the triggers off. */
export const replaceRows = async (refill) =>
  sql(`
    begin;
    set local session_replication_role = replica;
    ${(await centreTables()).map((name) => `delete from ${name};`).join('')}
    ${refill};
    commit;`);

/** Leaves the database as the migrations made it. */
export const emptyCentre = async () => {
  await restoreClock();
  await replaceRows('insert into public.centre default values');
};
