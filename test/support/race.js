import { setTimeout as sleep } from 'node:timers/promises';

import { connections, sql } from '../../dev/lib/database.js';

/** An open transaction, on its own connection, that acts as a signed-in person. */
export const beginAs = async ({ id, loginId = id }) => {
  const connection = await connections().connect();
  await connection.query('begin; set local role authenticated');
  await connection.query(
    `select set_config('request.jwt.claim.sub', $1, true), set_config('request.jwt.claims', $2, true)`,
    [loginId, JSON.stringify({ sub: loginId, role: 'authenticated' })],
  );
  return {
    pid: connection.processID,
    rpc: async (name, args) => {
      const named = Object.keys(args).map((argument, index) => `${argument} => $${index + 1}`);
      const { rows } = await connection.query(
        `select public.${name}(${named}) as result`,
        Object.values(args),
      );
      return rows[0].result;
    },
    asOwner: (text) => connection.query(`reset role; ${text}; set local role authenticated`),
    end: () => connection.query('commit').finally(() => connection.release()),
  };
};

/** `{ result }`, or `{ code }`: a refusal's, or Postgres's for a fault such as a deadlock. */
export const outcomeOf = (call) =>
  call.then(
    (result) => ({ result }),
    (error) => ({ code: error.code.startsWith('PT') ? error.hint : error.code }),
  );

const areAllBlocked = async (runners) =>
  (
    await sql('select from unnest($1::int[]) pid where cardinality(pg_blocking_pids(pid)) = 0', [
      runners.map(({ pid }) => pid),
    ])
  ).length === 0;

export const untilBlocked = async (runner) => {
  while (!(await areAllBlocked([runner]))) await sleep(1);
};

/**
 * Runs `[person, rpc, args]` calls over direct connections, and gives their outcomes. None commits
 * until each of the others has answered or waits for a lock, so they always overlap.
 */
export const race = async (calls) => {
  const runners = await Promise.all(calls.map(([person]) => beginAs(person)));
  runners.forEach(async (runner, index) => {
    runner.outcome = await outcomeOf(runner.rpc(...calls[index].slice(1)));
  });

  for (let open = runners; open.length > 0; await sleep(1)) {
    const answered = open.filter(({ outcome }) => outcome);
    const running = open.filter(({ outcome }) => !outcome);
    if (await areAllBlocked(running)) {
      await Promise.all(answered.map(({ end }) => end()));
      open = running;
    }
  }
  return runners.map(({ outcome }) => outcome);
};
