import { readFile } from 'node:fs/promises';

import { requireLocal, supabaseCli } from './stack.js';

const fromLog = (path) => async () =>
  (await readFile(path, 'utf8'))
    .split('email captured')
    .slice(1)
    .map((mail, index) => {
      const code = /code: (\d+)\s/.exec(mail)?.[1];
      // The log starts afresh with the stack, so a position alone would repeat.
      return { id: `${index}-${code}`, to: /To: (\S+)/.exec(mail)?.[1], code };
    });

const fromMailpit = (address) => async () => {
  const { messages } = await (await fetch(`${address}/api/v1/messages?limit=200`)).json();
  return messages.reverse().map(({ ID, To, Snippet }) => ({
    id: ID,
    to: To[0].Address,
    code: /\d{6,10}/.exec(Snippet)?.[0],
  }));
};

const findInbox = () => {
  const status = JSON.parse(supabaseCli('status', '-o', 'json'));
  const mailpit = status.MAILPIT_URL ?? status.INBUCKET_URL;
  return mailpit
    ? fromMailpit(requireLocal(mailpit))
    : fromLog(/^Log\b.*: (.+)$/m.exec(supabaseCli('status'))[1]);
};

let readInbox;

/** The codes that the local Auth has e-mailed, as `{ id, to, code }`, oldest first. */
export const authMails = async () => {
  readInbox ??= findInbox();
  return (await readInbox()).filter((mail) => mail.code);
};
