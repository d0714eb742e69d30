// `npm run migration -- <name>` writes what `supabase/schemas/` has and the migrations lack.
// With `--check` it writes nothing, and fails if there is a difference.
import { readdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { stop } from './lib/shell.js';
import { isRunning, startStack } from './lib/stack.js';
import { missingMigrations } from './schema/difference.js';

const {
  values: { check, root },
  positionals: [name],
} = parseArgs({
  allowPositionals: true,
  options: { check: { type: 'boolean' }, root: { type: 'string', default: 'supabase' } },
});

if (!check && !/^\w+$/.test(name ?? '')) stop('Name it: npm run migration -- room_extras');
if (!(await isRunning())) await startStack();

const texts = await missingMigrations(root).catch((error) => stop(error.message));
if (texts.length === 0) console.log('The migrations match the schemas.');
else if (check) stop(`${texts.join('\n')}\nNo migration has this yet: npm run migration -- <name>`);

const versions = readdirSync(`${root}/migrations`).map((file) => parseInt(file, 10));
const now = Number(new Date().toISOString().replace(/\D/g, '').slice(0, 14));
const version = Math.max(now, Math.max(...versions) + 1);

texts.forEach((text, index) => {
  const path = `${root}/migrations/${version + index}_${name}.sql`;
  writeFileSync(path, text);
  console.log(`Wrote ${path}. Read it, and add any data steps.`);
});
