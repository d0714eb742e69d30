import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { sql } from '../../../dev/lib/database.js';
import { createPerson, createStaff } from '../../../dev/lib/people.js';
import { beginAs } from '../../support/race.js';

const CLIENTS = 6;
// A write keeps its locks this long, so that the others of its round meet them.
const OVERLAP_MS = 3;

/** Ends a write that found nothing to act on. */
export class NothingToDo extends Error {}

/** The people, the dice and the calls that every area's writes share. */
export const createWorld = async (seed) => {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  let rolled = 0;
  const int = (min, max) => min + (rolls[rolled++ % rolls.length] % (max - min + 1));
  const pick = (items) => {
    if (items.length === 0) throw new NothingToDo();
    return items[int(0, items.length - 1)];
  };

  const call = async (person, name, args = {}) => {
    const transaction = await beginAs(person);
    try {
      return await sleep(OVERLAP_MS, await transaction.rpc(name, args));
    } finally {
      await transaction.end();
    }
  };

  const staff = [await createStaff(), await createStaff()];
  // The local API must get its first signed-in call alone.
  await staff[0].rpc('home');
  return {
    staff,
    clients: await Promise.all(Array.from({ length: CLIENTS }, () => createPerson())),
    int,
    pick,
    anyRow: async (query, values) => pick(await sql(query, values)),
    call,
    callOnce: (person, name, args) => call(person, name, { p_request_id: randomUUID(), ...args }),
  };
};
