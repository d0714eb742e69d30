import account from './account';
import auth from './auth';
import centre from './centre';
import documents from './documents';
import domiciliation from './domiciliation';
import home from './home';
import invoices from './invoices';
import messages from './messages';
import popup from './popup';
import rooms from './rooms';

// A route is { name, component, path }, plus { tab: { icon, badge } } for a tab, in this order.
const routes = [
  home,
  rooms,
  invoices,
  messages,
  account,
  popup,
  documents,
  domiciliation,
  centre,
].flat();

export const signedOutRoutes = auth;
export const tabRoutes = routes.filter((route) => route.tab);
export const pushedRoutes = routes.filter((route) => !route.tab);
