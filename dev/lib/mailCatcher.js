import { once } from 'node:events';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { ports } from './stack.js';

/** The SMTP server of the local functions. It turns away the addresses in `refuses`. */
export const startMailCatcher = async ({ onMail, refuses = [] }) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, answer) =>
      answer(refuses.includes(address) ? new Error('No such mailbox') : null),
    onData: (stream, _session, answer) =>
      simpleParser(stream)
        .then(onMail)
        .then(() => answer(), answer),
  });
  // A sender that hangs up is no reason to stop.
  server.on('error', () => {});
  await once(server.listen(ports.smtp, '127.0.0.1'), 'listening');
  return { stop: promisify(server.close.bind(server)) };
};
