import account from './account';
import accounting from './accounting';
import auth from './auth';
import centre from './centre';
import documents from './documents';
import domiciliation from './domiciliation';
import home from './home';
import invoices from './invoices';
import messages from './messages';
import popup from './popup';
import rooms from './rooms';
import staff from './staff';

// A route is { name, component, path }, plus { tab: { icon, badge } } for a tab, in this order.
// A path that starts with `staff` is in the Staff section.
const routes = [
  home,
  staff,
  rooms,
  invoices,
  messages,
  account,
  popup,
  documents,
  domiciliation,
  centre,
  accounting,
].flat();

export const isStaffPath = (path) => /^\/?staff\b/.test(path);

export const signedOutRoutes = auth;
export const tabRoutes = {
  Tabs: routes.filter(({ tab, path }) => tab && !isStaffPath(path)),
  StaffTabs: routes.filter(({ tab, path }) => tab && isStaffPath(path)),
};
export const pushedRoutes = routes.filter((route) => !route.tab);
