import account from './account/index.js';
import common from './common/index.js';
import domiciliation from './domiciliation/index.js';
import invoices from './invoices/index.js';
import messages from './messages/index.js';
import popup from './popup/index.js';
import rooms from './rooms/index.js';

const AREAS = [account, common, domiciliation, invoices, messages, popup, rooms];

const gathered = (part) => Object.assign({}, ...AREAS.map((area) => area[part]));

/** For each kind in the outbox, what its data has to say. */
export const letters = gathered('letters');

export const resources = {
  en: { translation: gathered('en') },
  fr: { translation: gathered('fr') },
};
