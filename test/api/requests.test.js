import { randomUUID } from 'node:crypto';

import { shiftClock, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { countRows } from '../support/fixtures.js';
import { race } from '../support/race.js';

const opening = (id) => ({
  p_type: 'message',
  p_subject: 'Parking',
  p_body: 'Hi',
  p_request_id: id,
});

const isDone = async (person, id) =>
  (await person.rpc('request_outcome', { p_request_id: id })).done;

test('a request’s outcome is known to its sender alone, for 7 days', async () => {
  const [client, id] = [await createPerson(), randomUUID()];
  const thread = await client.rpc('open_thread', opening(id));
  expect(await isDone(await createPerson(), id)).toBe(false);

  await shiftClock('6 days 23 hours');
  await runJobs();
  expect(await isDone(client, id)).toBe(true);
  expect(await client.rpc('open_thread', opening(id))).toEqual(thread);
  expect(await countRows('threads')).toBe(1);
});

test('a request that arrives after its sender was told “no” is refused', async () => {
  const [client, id] = [await createPerson(), randomUUID()];
  expect(await isDone(client, id)).toBe(false);

  await expect(client.rpc('open_thread', opening(id))).rejects.toMatchObject({
    code: 'request_abandoned',
  });
  expect([await isDone(client, id), await countRows('threads')]).toEqual([false, 0]);
});

test('a look-up that races its request always tells the truth', async () => {
  const client = await createPerson();
  let performed = 0;
  for (let round = 0; round < 10; round += 1) {
    const id = randomUUID();
    const calls = [
      [client, 'open_thread', opening(id)],
      [client, 'request_outcome', { p_request_id: id }],
    ];
    const [write, lookUp] = round % 2 ? await race(calls) : (await race(calls.reverse())).reverse();
    expect(write.code).toBe(lookUp.result.done ? undefined : 'request_abandoned');
    performed += Number(lookUp.result.done);
  }
  expect(await countRows('threads')).toBe(performed);
});

test('300 requests can be given up in an hour, and those already known can still be asked about', async () => {
  const [client, id] = [await createPerson(), randomUUID()];
  await isDone(client, id);
  await sql('update private.rate_windows set uses = 300');

  await expect(isDone(client, randomUUID())).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await isDone(client, id)).toBe(false);
});
