import { connections } from '../../dev/lib/database.js';

/** An open transaction, on its own connection, that acts as a signed-in person. */
export const beginAs = async ({ id }) => {
  const connection = await connections().connect();
  await connection.query('begin; set local role authenticated');
  await connection.query(
    `select set_config('request.jwt.claim.sub', $1, true), set_config('request.jwt.claims', $2, true)`,
    [id, JSON.stringify({ sub: id, role: 'authenticated' })],
  );
  return {
    rpc: async (name, args) => {
      const named = Object.keys(args).map((argument, index) => `${argument} => $${index + 1}`);
      const { rows } = await connection.query(
        `select public.${name}(${named}) as result`,
        Object.values(args),
      );
      return rows[0].result;
    },
    end: () => connection.query('commit').finally(() => connection.release()),
  };
};

/**
 * Fires `[person, rpc, args]` calls at the same moment over direct connections, where the API would
 * queue them. Each outcome is `{ result }`, or `{ code }`: a refusal's, or Postgres's for a deadlock.
 */
export const race = async (calls) => {
  const transactions = await Promise.all(calls.map(([person]) => beginAs(person)));
  return Promise.all(
    calls.map(([, name, args], index) =>
      transactions[index]
        .rpc(name, args)
        .then(
          (result) => ({ result }),
          (error) => ({ code: error.code.startsWith('PT') ? error.hint : error.code }),
        )
        .finally(transactions[index].end),
    ),
  );
};
