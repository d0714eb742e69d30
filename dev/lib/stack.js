import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findProgram, stop } from './shell.js';

// SUPABASE_PORT runs a second checkout beside the first, on a CLI that takes --port.
const SUPABASE_PORT = process.env.SUPABASE_PORT;
const basePort = Number(SUPABASE_PORT ?? 24321);

export const ports = { web: basePort + 10, smtp: basePort + 11, processor: basePort + 12 };

export const secrets = { jobs: 'local-jobs-secret', payment: 'local-payment-secret' };

export const supabaseArgs = (...args) =>
  SUPABASE_PORT ? [...args, '--port', SUPABASE_PORT] : args;

export const supabaseCli = (...args) =>
  execFileSync('supabase', supabaseArgs(...args), { encoding: 'utf8' });

/** This computer as Edge Functions reach it: the official CLI runs them in Docker. */
export const hostFromFunctions = () =>
  /docker/i.test(supabaseCli('--help')) ? 'host.docker.internal' : '127.0.0.1';

/** The port of another stack that can run beside this one, on a CLI that takes one. */
export const spareStackPort = (index) =>
  supabaseCli('--help').includes('--port') ? String(basePort + 20 * (index + 1)) : undefined;

export const requireLocal = (address) => {
  if (!['127.0.0.1', 'localhost', '[::1]'].includes(new URL(address).hostname)) {
    throw new Error('Demo data and tests only run against a local Supabase.');
  }
  return address;
};

let status;

export const localStack = () => {
  status ??= JSON.parse(supabaseCli('status', '-o', 'json'));
  return {
    apiUrl: requireLocal(status.API_URL),
    databaseUrl: requireLocal(status.DB_URL),
    publicKey: status.PUBLISHABLE_KEY ?? status.ANON_KEY,
    secretKey: status.SECRET_KEY ?? status.SERVICE_ROLE_KEY,
  };
};

/** Settings that point the app at the local stack, whatever `.env` says. */
export const appSettings = () => ({
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: localStack().apiUrl,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: localStack().publicKey,
});

const writeFunctionSettings = (workdir, overrides) => {
  const settings = {
    JOBS_SECRET: secrets.jobs,
    PAYMENT_SECRET: secrets.payment,
    SMTP_HOST: hostFromFunctions(),
    SMTP_PORT: ports.smtp,
    SMTP_FROM: 'accueil@varangue.test',
    APP_URL: 'http://localhost:8081',
    ...overrides,
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(`${workdir}/supabase/functions/.env`, lines.join(''));
};

const hasStatus = () => spawnSync('supabase', supabaseArgs('status')).status === 0;

export const isRunning = async () =>
  hasStatus() && fetch(localStack().apiUrl).then(Boolean, () => false);

// Their first start downloads their packages.
const untilFunctionsAnswer = async () => {
  for (let tries = 0; tries < 600; tries += 1) {
    const reply = await fetch(`${localStack().apiUrl}/functions/v1/jobs`, {
      method: 'OPTIONS',
    }).catch(() => null);
    if (reply?.ok) return;
    await sleep(250);
  }
  stop('The Edge Functions did not start. `supabase status` says where their log is.');
};

// Stacks that run side by side, or from an earlier release, each need a folder of their own.
const copyProject = (migrations) => {
  const workdir = `dist/stack-${basePort}`;
  rmSync(workdir, { recursive: true, force: true });
  cpSync('supabase', `${workdir}/supabase`, {
    recursive: true,
    filter: (path) =>
      !migrations || dirname(path) !== 'supabase/migrations' || migrations.includes(basename(path)),
  });
  return workdir;
};

/**
 * Starts the local Supabase with every migration applied, or only those named in `migrations`.
 * `reset` rebuilds its database, and `functionSettings` replace those of the Edge Functions.
 */
export const startStack = async ({ reset = false, migrations, functionSettings } = {}) => {
  if (!findProgram('supabase'))
    stop('Install the Supabase CLI: https://supabase.com/docs/guides/local-development');
  const workdir = SUPABASE_PORT || migrations ? copyProject(migrations) : '.';
  const cli = (...args) => supabaseCli(...args, '--workdir', workdir);
  writeFunctionSettings(workdir, functionSettings);
  // A reset restarts a running stack by itself.
  if (!reset || !hasStatus()) cli('start');
  cli(...(reset ? ['db', 'reset'] : ['migration', 'up']));
  await untilFunctionsAnswer();
};

/** Edge Functions read their settings when the stack starts. */
export const restartStack = (functionSettings) => {
  supabaseCli('stop');
  return startStack({ functionSettings });
};

export const runJobs = async () => {
  const reply = await fetch(`${localStack().apiUrl}/functions/v1/jobs`, {
    method: 'POST',
    headers: { 'x-jobs-secret': secrets.jobs },
  });
  if (!reply.ok) throw new Error(`The jobs failed: ${await reply.text()}`);
  return reply.json();
};
