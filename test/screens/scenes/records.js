import { LOGINS } from '../../../dev/demo/logins.js';
import { one } from '../../../dev/lib/database.js';
import { button, card, field } from '../../support/browser.js';

const pageOf = (name) => async () =>
  `/staff/clients/${(await one('select id from profiles where full_name = $1', [name])).id}`;

const opening = (key) => (page, t) => card(page, t(key)).click();

export default [
  { name: 'record-new', path: '/staff/clients', act: opening('staffClients.clients.add') },
  {
    name: 'record-new-taken',
    path: '/staff/clients',
    act: async (page, t) => {
      await opening('staffClients.clients.add')(page, t);
      await field(page, t('account.details.name')).fill('Mme Hoarau');
      await field(page, t('auth.email')).fill(LOGINS.client.email);
      await button(page, t('staffClients.record.submit')).click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'record-page', path: pageOf('Firmin Lebon') },
  { name: 'record-page-no-email', path: pageOf('Huguette Nativel') },
  {
    name: 'record-edit-login',
    path: pageOf(LOGINS.longName.full_name),
    act: opening('staffClients.record.edit'),
  },
  {
    name: 'record-delete-refused',
    path: pageOf('Firmin Lebon'),
    act: async (page, t) => {
      await opening('staffClients.record.delete.action')(page, t);
      await button(page, t('account.deletion.confirm.action')).click();
      await page.getByRole('alert').waitFor();
    },
  },
].map((scene) => ({ ...scene, as: 'staff' }));
