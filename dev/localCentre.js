import { loadDemo } from './demo/index.js';
import { LOGINS } from './demo/logins.js';
import { authMails } from './lib/authMail.js';
import { one, restoreClock } from './lib/database.js';
import { startMailCatcher } from './lib/mailCatcher.js';
import { shareOnNetwork } from './lib/network.js';
import { PASSWORD } from './lib/people.js';
import { appSettings, localStack, ports, runJobs, startStack } from './lib/stack.js';
import { startProcessor } from './processor/index.js';

const JOBS_EVERY_MS = 10_000;
const CODES_EVERY_MS = 1000;

const every = (ms, work) =>
  setInterval(() => work().catch((error) => console.error(error.message)), ms).unref();

const printAuthCodes = async () => {
  const seen = new Set((await authMails()).map(({ id }) => id));
  every(CODES_EVERY_MS, async () => {
    for (const { id, to, code } of await authMails()) {
      if (!seen.has(id)) console.log(`\n✉ Code for ${to}: ${code}\n`);
      seen.add(id);
    }
  });
};

/** Starts all that stands in for a hosted project, and gives the app's settings for it. */
export const startLocalCentre = async ({ forPhone }) => {
  console.log('Starting the local Supabase…');
  await startStack();
  // An interrupted test may have left it stopped.
  await restoreClock();
  if (!(await one('select from profiles limit 1'))) {
    console.log('Loading the demo centre…');
    await loadDemo();
  }

  const api = new URL(localStack().apiUrl);
  if (forPhone) api.hostname = await shareOnNetwork([Number(api.port), ports.processor]);

  await startProcessor({ publicHost: api.hostname });
  await startMailCatcher({
    onMail: ({ to, subject, text }) => console.log(`\n✉ ${to.text}: ${subject}\n${text}`),
  });
  await printAuthCodes();
  every(JOBS_EVERY_MS, runJobs);

  console.log(`
Demo logins, all with the password ${PASSWORD}
  Client      ${LOGINS.client.email}
  Staff       ${LOGINS.staff.email}
  New client  ${LOGINS.newcomer.email}
E-mails and sign-up codes are printed here.
`);
  return { ...appSettings(), EXPO_PUBLIC_SUPABASE_URL: api.origin };
};
