import account from './account.js';
import accounting from './accounting.js';
import centre from './centre.js';
import core from './core.js';
import documents from './documents.js';
import domiciliation from './domiciliation.js';
import invoices from './invoices.js';
import messages from './messages.js';
import popup from './popup.js';
import requests from './requests.js';
import rooms from './rooms.js';

/**
 * Who may use what, keyed `table <name>`, `rpc <name>`, `function <name> [<action>]` or
 * `storage <folder> <add|read>`.
 * - `allow` lists the callers that succeed; each other one must be turned away.
 * - `prepare({ owner, other, staff })` runs before each caller's try and gives its subject.
 * - A table's subject is a row's id, an RPC's its arguments and a function's its body.
 *   `attempt(caller, subject)` replaces the call that the key implies.
 */
export default {
  ...core,
  ...requests,
  ...account,
  ...rooms,
  ...centre,
  ...popup,
  ...documents,
  ...invoices,
  ...accounting,
  ...domiciliation,
  ...messages,
};
