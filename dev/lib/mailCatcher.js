import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenForFunctions } from './network.js';
import { ports } from './stack.js';

/**
 * The SMTP server of the local functions. It turns away the addresses in `refuses`, and gives each
 * mail to `onMail(mail, session)`. Other options are smtp-server's.
 */
export const startMailCatcher = async ({ onMail, refuses = [], port = ports.smtp, ...options }) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, answer) =>
      answer(refuses.includes(address) ? new Error('No such mailbox') : null),
    onData: (stream, session, answer) =>
      simpleParser(stream)
        .then((mail) => onMail(mail, session))
        .then(() => answer(), answer),
    ...options,
  });
  // A sender that hangs up is no reason to stop.
  server.on('error', () => {});
  await listenForFunctions(server.server, port);
  return {
    stop: promisify(server.close.bind(server)),
    hangUp: () => server.connections.forEach((connection) => connection.close()),
  };
};
