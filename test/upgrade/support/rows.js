import { readFileSync, writeFileSync } from 'node:fs';

import pg from 'pg';

import { centreTables, replaceRows, sql } from '../../../dev/lib/database.js';

// A file of rows has one `[table, row]` on each line.
export const rowsIn = (path, table) =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .filter((line) => line.startsWith(`["${table}"`))
    .map((line) => JSON.parse(line)[1]);

export const saveRows = async (path) => {
  const selects = (await centreTables()).map(
    (table) => `select json_build_array('${table}', stored)::text as line from ${table} stored`,
  );
  writeFileSync(path, (await sql(selects.join(' union all '))).map(({ line }) => line).join('\n'));
};

const refill = async (table, rows) => {
  if (rows.length === 0) return [];
  const columns = await sql(
    `select quote_ident(attname) as name, pg_get_serial_sequence($1, attname) as sequence
     from pg_attribute where attrelid = $1::text::regclass and attname = any ($2) and attgenerated = ''`,
    [table, Object.keys(rows[0])],
  );
  const names = columns.map(({ name }) => name);
  return [
    `insert into ${table} (${names}) overriding system value select ${names}
     from json_populate_recordset(null::${table}, ${pg.escapeLiteral(JSON.stringify(rows))})`,
    ...columns
      .filter(({ sequence }) => sequence)
      .map(({ name, sequence }) => `select setval('${sequence}', max(${name})) from ${table}`),
  ];
};

export const loadRows = async (path) => {
  const tables = await centreTables();
  const refills = await Promise.all(tables.map((table) => refill(table, rowsIn(path, table))));
  await replaceRows(refills.flat().join(';'));
};
