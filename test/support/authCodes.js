import { setTimeout as sleep } from 'node:timers/promises';

import { authMails } from '../../dev/lib/authMail.js';
import { sql } from '../../dev/lib/database.js';

/** Runs `send()` and gives the code that it makes Auth e-mail to `address`. */
export const codeSentBy = async (address, send) => {
  // Auth makes an address wait between two e-mails.
  await sql(
    `update auth.users set confirmation_sent_at = confirmation_sent_at - interval '1 minute',
       recovery_sent_at = recovery_sent_at - interval '1 minute' where email = $1`,
    [address],
  );
  const earlier = new Set((await authMails()).map(({ id }) => id));
  await send();
  for (let tries = 0; tries < 200; tries += 1) {
    const mail = (await authMails()).findLast(({ id, to }) => to === address && !earlier.has(id));
    if (mail) return mail.code;
    await sleep(100);
  }
  throw new Error(`No code reached ${address}.`);
};
