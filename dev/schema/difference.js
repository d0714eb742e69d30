import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { extract, loadSqlFiles, plan, renderPlanFiles, withDatabaseName } from '@supabase/pg-delta';
import pg from 'pg';

import { sql } from '../lib/database.js';
import { localStack } from '../lib/stack.js';

// It sets the default privileges, which only count for what is created after them.
const FOUNDATION = 'core/foundation.sql';

const sqlFilesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => ({ name, sql: readFileSync(`${folder}/${name}`, 'utf8') }));

// Postgres prints a view with BETWEEN in a form that it prints differently once read back,
// as a generated migration does. Reading each back on both sides removes that false difference.
const READ_VIEWS_BACK = `
  do $$ declare v_view regclass; begin
    for v_view in select oid from pg_class
      where relkind = 'v' and reloptions is null and relnamespace::regnamespace::text in ('public', 'private')
    loop execute format('create or replace view %s as %s', v_view, pg_get_viewdef(v_view)); end loop;
  end $$`;

const inScratchDatabase = async (build) => {
  const name = `scratch_${randomBytes(6).toString('hex')}`;
  await sql(`create database ${name} template template0`);
  const pool = new pg.Pool({ connectionString: withDatabaseName(localStack().databaseUrl, name) });
  try {
    await pool.query(readFileSync('dev/schema/platform.sql', 'utf8'));
    await build(pool);
    await pool.query(READ_VIEWS_BACK);
    return (await extract(pool)).factBase;
  } finally {
    await pool.end();
    await sql(`drop database ${name}`);
  }
};

const fromMigrations = (folder) => async (pool) => {
  for (const file of sqlFilesIn(folder)) {
    await pool.query(file.sql).catch((error) => {
      throw new Error(`${file.name}: ${error.message}`);
    });
  }
};

const fromSchemas = (folder) => async (pool) => {
  await pool.query(readFileSync(`${folder}/${FOUNDATION}`, 'utf8'));
  const topics = sqlFilesIn(folder).filter(({ name }) => name !== FOUNDATION);
  return loadSqlFiles(topics, pool, {
    seededSchemas: ['auth', 'storage', 'extensions', 'private'],
    strictFunctionBodies: true,
    strictDataStatements: true,
  }).catch((error) => {
    throw new Error([error, ...(error.details ?? [])].map(({ message }) => message).join('\n'));
  });
};

/** The SQL that takes the migrations' database to the schemas', one text per transaction. */
export const missingMigrations = async (root = 'supabase') => {
  const built = await Promise.allSettled([
    inScratchDatabase(fromMigrations(`${root}/migrations`)),
    inScratchDatabase(fromSchemas(`${root}/schemas`)),
  ]);
  const failure = built.find(({ reason }) => reason);
  if (failure) throw failure.reason;
  const [migrated, wanted] = built.map(({ value }) => value);
  const steps = plan(migrated, wanted, {
    scope: 'database',
    defaultOwner: 'postgres',
    assumedRoles: ['postgres', 'anon', 'authenticated', 'service_role'],
  });
  // The CLI opens no explicit transaction, where `set local` would be in doubt.
  return renderPlanFiles(steps, { allowDrops: true }).files.map(({ contents }) =>
    contents.replace(/^set local /, 'set '),
  );
};
