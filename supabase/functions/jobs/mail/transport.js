import nodemailer from 'npm:nodemailer@11.4.4';

const CONNECT_TIMEOUT_MS = 10_000;
// A server that scans a message answers late, and giving up on it sends a second copy.
const ANSWER_TIMEOUT_MS = 45_000;
const TLS_PORTS = [465, 2465];

export const smtpSetting = (name) => Deno.env.get(`SMTP_${name}`);

export const openTransport = () => {
  const port = Number(smtpSetting('PORT') ?? TLS_PORTS[0]);
  return nodemailer.createTransport({
    host: smtpSetting('HOST'),
    port,
    secure: TLS_PORTS.includes(port),
    // A password never travels in the clear.
    ...(smtpSetting('USER') && {
      auth: { user: smtpSetting('USER'), pass: smtpSetting('PASSWORD') },
      requireTLS: true,
    }),
    // Deno 2.1 drops TLS when it falls back to a host's second address.
    tls: { family: 4 },
    // With no fallback left, this keeps nodemailer from picking an IPv6 address that may have no route.
    localAddress: '0.0.0.0',
    pool: true,
    maxConnections: 1,
    // The outbox does the retrying.
    maxRequeues: 0,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: ANSWER_TIMEOUT_MS,
  });
};
