import { serveJson } from '../_shared/http.js';
import { Refusal } from '../_shared/refusal.js';
import { requireJobsSecret } from '../_shared/secrets.js';
import accounts from './tasks/accounts.js';
import domiciliation from './tasks/domiciliation.js';
import housekeeping from './tasks/housekeeping.js';
import mail from './tasks/mail.js';
import payments from './tasks/payments.js';
import popup from './tasks/popup.js';
import rooms from './tasks/rooms.js';

// Mail comes last, so that it carries what the other tasks have just queued.
const tasks = {
  ...rooms,
  ...popup,
  ...payments,
  ...domiciliation,
  ...accounts,
  ...housekeeping,
  ...mail,
};

serveJson(async (request) => {
  requireJobsSecret(request);
  const done = {};
  const failed = [];
  for (const [name, task] of Object.entries(tasks)) {
    try {
      done[name] = await task();
    } catch (error) {
      console.error(name, error);
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new Refusal(500, 'server', 'Some tasks failed', { done, failed });
  return done;
});
