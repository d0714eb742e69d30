import { disconnect, setClock } from '../../../dev/lib/database.js';
import { STORED_AT, UPGRADED_ROWS } from './release.js';
import { loadRows } from './rows.js';

jest.setTimeout(120_000);
// Each test starts from the centre as the upgrade left it.
beforeEach(async () => {
  await loadRows(UPGRADED_ROWS);
  await setClock(STORED_AT);
});
afterAll(disconnect);
