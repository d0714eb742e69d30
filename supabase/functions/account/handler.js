import { asService } from '../_shared/database.js';
import { serveActions } from '../_shared/http.js';
import { deleteAccount } from './deletion.js';
import { checkPassword, signIn } from './passwords.js';

serveActions({
  'sign-in': signIn,
  'check-password': checkPassword,
  'doubt-password': ({ email, launchId }) =>
    asService('doubt_password', { p_email: email, p_launch_id: launchId }),
  'legal-links': () => asService('legal_links'),
  delete: deleteAccount,
});
