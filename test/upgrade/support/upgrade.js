// Builds a centre as release 1.0.0 left it, then applies the later migrations.
import { disconnect, setClock } from '../../../dev/lib/database.js';
import { startStack } from '../../../dev/lib/stack.js';
import { migrationsOf, RELEASED_ROWS, STORED_AT, UPGRADED_ROWS } from './release.js';
import { loadRows, saveRows } from './rows.js';

await startStack({ reset: true, migrations: migrationsOf('1.0.0').map(({ name }) => name) });
await loadRows(RELEASED_ROWS);
await setClock(STORED_AT);
await startStack();
await saveRows(UPGRADED_ROWS);
await disconnect();
