import { asService } from '../../_shared/database.js';
import { attachPdf } from './attachPdf.js';
import { composeMail } from './composeMail.js';
import { openTransport, smtpSetting } from './transport.js';

// A run has two seconds of CPU, and the next one starts a minute later.
const MAX_MAILS = 50;
const MAX_RUN_MS = 40_000;

// Only these prove that the server took nothing and would refuse every mail alike. After any other
// failure it may hold a copy, so the try counts.
const refusesEveryMail = ({ code, command }) => code === 'EAUTH' || command === 'MAIL FROM';

const attempt = async (transport, mail) => {
  try {
    const { pdf, ...message } = composeMail(mail, smtpSetting('FROM'), Deno.env.get('APP_URL'));
    if (pdf) message.attachments.push(...(await attachPdf(pdf)));
    await transport.sendMail(message);
    return { outcome: 'sent' };
  } catch (error) {
    console.error(`Mail ${mail.id} was not sent`, error.message);
    return { outcome: refusesEveryMail(error) ? 'postponed' : 'deferred', error };
  }
};

const whyUnreachable = (transport) =>
  transport.verify().then(
    () => undefined,
    (error) => error.message,
  );

const drainOutbox = async (transport) => {
  const tally = {};
  const endsAt = Date.now() + MAX_RUN_MS;
  let waiting = await whyUnreachable(transport);
  for (let count = 0; !waiting && count < MAX_MAILS && Date.now() < endsAt; count += 1) {
    const mail = await asService('claim_mail');
    if (!mail) break;
    const { outcome, error } = await attempt(transport, mail);
    await asService('settle_mail', { p_id: mail.id, p_outcome: outcome, p_error: error?.message });
    tally[outcome] = (tally[outcome] ?? 0) + 1;
    // A server that has gone must not cost the other mails a try each.
    if (error) waiting = outcome === 'postponed' ? error.message : await whyUnreachable(transport);
  }
  return { ...tally, waiting };
};

/** Sends what is due. While the mail server is away, mail keeps its order and `waiting` says why. */
export const sendDueMail = async () => {
  if (!(await asService('has_due_mail'))) return { sent: 0 };
  if (!smtpSetting('HOST') || !smtpSetting('FROM'))
    return { waiting: 'Set SMTP_HOST and SMTP_FROM' };

  const transport = openTransport();
  return drainOutbox(transport).finally(() => transport.close());
};
