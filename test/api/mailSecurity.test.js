import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createPerson } from '../../dev/lib/people.js';
import { hostFromFunctions, restartStack, runJobs } from '../../dev/lib/stack.js';
import { bookRoom } from '../support/fixtures.js';
import { delivered } from '../support/mail.js';

const TLS_PORT = 2465;
const LOGIN = { SMTP_USER: 'centre', SMTP_PASSWORD: 'smtp-password' };

const folder = mkdtempSync(join(tmpdir(), 'varangue-'));
const host = hostFromFunctions().replace('127.0.0.1', 'localhost');

const certificate = (name) => {
  const [key, cert] = [join(folder, `${name}.key`), join(folder, `${name}.pem`)];
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${name}
    -addext subjectAltName=DNS:${host} -addext basicConstraints=critical,CA:FALSE`;
  execFileSync('openssl', [...request.split(/\s+/), '-keyout', key, '-out', cert], {
    stdio: 'ignore',
  });
  return { key: readFileSync(key), cert: readFileSync(cert) };
};

const [trusted, stranger] = [certificate('trusted'), certificate('stranger')];

const sendWith = (settings) =>
  restartStack({ SMTP_HOST: host, DENO_CERT: join(folder, 'trusted.pem'), ...LOGIN, ...settings });

/** Queues a mail and offers it a server. Gives the logins that the server saw, and the outcome. */
const offer = async (server) => {
  await bookRoom(await createPerson());
  const logins = [];
  let outcome;
  await delivered({
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth: ({ username, password }, { secure }, answer) => {
      logins.push({ SMTP_USER: username, SMTP_PASSWORD: password, secure });
      answer(null, { user: username });
    },
    work: async () => (outcome = (await runJobs()).sendDueMail),
    ...trusted,
    ...server,
  });
  return { login: logins.at(-1), outcome };
};

const SENT = { login: { ...LOGIN, secure: true }, outcome: { sent: 1 } };
const KEPT = { login: undefined, outcome: { waiting: expect.any(String) } };

afterAll(async () => {
  await restartStack();
  rmSync(folder, { recursive: true });
});

describe('TLS from the start', () => {
  const server = { port: TLS_PORT, secure: true };
  beforeAll(() => sendWith({ SMTP_PORT: TLS_PORT }));

  test('delivers with a login', async () => expect(await offer(server)).toEqual(SENT));

  test('tells nothing to a server with an unknown certificate', async () =>
    expect(await offer({ ...server, ...stranger })).toEqual(KEPT));
});

describe('STARTTLS', () => {
  beforeAll(() => sendWith());

  test('delivers with a login', async () => expect(await offer()).toEqual(SENT));

  test('never sends the password in the clear', async () =>
    expect(await offer({ disabledCommands: ['STARTTLS'] })).toEqual(KEPT));

  test('a wrong password leaves the mail waiting, with the cause', async () => {
    const { outcome } = await offer({
      onAuth: (_login, _session, answer) => answer(new Error('Wrong password')),
    });
    expect(outcome.waiting).toContain('Wrong password');
  });
});
