import account from './account.js';
import accounting from './accounting.js';
import centre from './centre.js';
import documents from './documents.js';
import domiciliation from './domiciliation.js';
import forms from './forms.js';
import home from './home.js';
import invoices from './invoices.js';
import messages from './messages.js';
import popup from './popup.js';
import records from './records.js';
import rooms from './rooms.js';
import staffRooms from './staffRooms.js';

/**
 * A scene opens the demo centre, once per language:
 * - `name` names its pictures; `as` is a key of LOGINS; `path` is a link, or a function giving one.
 * - `before(page)` runs before the app opens, `act(page, t)` once it has, `after()` undoes any write.
 * - `states` adds its loading, error and offline forms; `isBusy` says that a spinner is expected.
 */
export default [
  home,
  account,
  rooms,
  staffRooms,
  popup,
  documents,
  invoices,
  domiciliation,
  messages,
  forms,
  centre,
  accounting,
  records,
].flat();
