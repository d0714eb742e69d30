import account from './account.json';
import accounting from './accounting.json';
import auth from './auth.json';
import centre from './centre.json';
import common from './common.json';
import documents from './documents.json';
import domiciliation from './domiciliation.json';
import files from './files.json';
import home from './home.json';
import imports from './import.json';
import invoices from './invoices.json';
import legalLists from './legalLists.json';
import messages from './messages.json';
import popup from './popup.json';
import post from './post.json';
import rooms from './rooms.json';
import staff from './staff.json';
import staffClients from './staffClients.json';
import staffRooms from './staffRooms.json';

export default {
  account,
  accounting,
  auth,
  centre,
  common,
  documents,
  domiciliation,
  files,
  home,
  import: imports,
  invoices,
  legalLists,
  messages,
  popup,
  post,
  rooms,
  staff,
  staffClients,
  staffRooms,
};
