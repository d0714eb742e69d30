import { readFileSync } from 'node:fs';

import { rowsIn } from './rows.js';

const FOLDER = 'test/upgrade/1.0.0';

export const RELEASED_ROWS = `${FOLDER}/rows.jsonl`;
export const UPGRADED_ROWS = 'dist/upgraded-rows.jsonl';

/** The server's time when the rows were taken. */
export const STORED_AT = '2026-12-21T06:00:00Z';

export const releasedFile = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

/** The ids of the rows, by the part that each plays. */
export const ids = JSON.parse(releasedFile('ids.json'));

/** A table's rows as 1.0.0 stored them. */
export const storedRows = (table) => rowsIn(RELEASED_ROWS, table);

export const migrationsOf = (release) =>
  readFileSync(`test/upgrade/${release}/migrations.sha256`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('  '))
    .map(([sha256, name]) => ({ name, sha256 }));
