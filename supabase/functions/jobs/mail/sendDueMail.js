import nodemailer from 'npm:nodemailer@11.4.4';

import { asService } from '../../_shared/database.js';
import { composeMail } from './composeMail.js';

// A run has two seconds of CPU, and the next one starts a minute later.
const MAX_MAILS = 50;
const MAX_RUN_MS = 30_000;
const SMTP_TIMEOUT_MS = 10_000;
const TLS_PORTS = [465, 2465];

const setting = (name) => Deno.env.get(`SMTP_${name}`);

const openTransport = () => {
  const port = Number(setting('PORT') ?? TLS_PORTS[0]);
  return nodemailer.createTransport({
    host: setting('HOST'),
    port,
    secure: TLS_PORTS.includes(port),
    // A password never travels in the clear.
    ...(setting('USER') && {
      auth: { user: setting('USER'), pass: setting('PASSWORD') },
      requireTLS: true,
    }),
    pool: true,
    maxConnections: 1,
    // The outbox does the retrying.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
};

// Anything else (no connection, a wrong password, a refused sender) would stop every mail alike.
const concernsOneMail = ({ code, command }) =>
  !code || code === 'EMESSAGE' || (code === 'EENVELOPE' && command !== 'MAIL FROM');

const attempt = async (transport, mail) => {
  try {
    await transport.sendMail(composeMail(mail, setting('FROM')));
    return { outcome: 'sent' };
  } catch (error) {
    console.error(`Mail ${mail.id} was not sent`, error.message);
    return { outcome: concernsOneMail(error) ? 'deferred' : 'postponed', error };
  }
};

const drainOutbox = async (transport) => {
  const tally = { sent: 0, deferred: 0, postponed: 0 };
  const endsAt = Date.now() + MAX_RUN_MS;
  while (!tally.postponed && tally.sent + tally.deferred < MAX_MAILS && Date.now() < endsAt) {
    const mail = await asService('claim_mail');
    if (!mail) break;
    const { outcome, error } = await attempt(transport, mail);
    await asService('settle_mail', { p_id: mail.id, p_outcome: outcome, p_error: error?.message });
    tally[outcome] += 1;
  }
  return tally;
};

/** Sends what is due. While the mail server is away, mail keeps its order and `waiting` says why. */
export const sendDueMail = async () => {
  if (!(await asService('has_due_mail'))) return { sent: 0 };
  if (!setting('HOST') || !setting('FROM')) return { waiting: 'Set SMTP_HOST and SMTP_FROM' };

  const transport = openTransport();
  try {
    await transport.verify();
  } catch (error) {
    return { waiting: error.message };
  }
  return drainOutbox(transport).finally(() => transport.close());
};
