import { readdirSync } from 'node:fs';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { createWorld, NothingToDo } from './mix/world.js';

/**
 * Each file of `mix/areas/` exports:
 * - `writes`, by name: `(world) => promise`. A refusal is a fair answer and any other error is a fault;
 * - `invariants`, by name: a query, or `(world) => rows`, that gives the rows at fault;
 * - optionally `setUp(world)`, which may return a function that undoes it.
 */
const areas = readdirSync(`${__dirname}/mix/areas`).map((file) => require(`./mix/areas/${file}`));
const gathered = (part) => areas.flatMap((area) => Object.entries(area[part] ?? {}));

const SEED = Number(process.env.MIX_SEED ?? 974);
const ROUNDS = 100;
const MAX_ROUNDS = 400;
const WRITES_AT_ONCE = 12;
const HOUR = 60;
// The start and the jumps cross a year's end, renewals and every deadline.
const START = Date.parse('2040-11-20T06:00:00Z');
const JUMP_MINUTES = [0, 0, 0, 1, 1, 16, 31, 2 * HOUR, 25 * HOUR, 49 * HOUR, 120 * HOUR];

// Postgres's codes have five characters, and those of our refusals start with PT.
const isRefusal = ({ code }) =>
  /^PT\d{3}$/.test(code) || (/^[a-z_]+$/.test(code ?? '') && code !== 'server');

const playRounds = async (world) => {
  const writes = gathered('writes');
  const untried = new Set(writes);
  const faults = new Set();
  const attempt = async (write) => {
    const [name, perform] = write;
    try {
      await perform(world);
      untried.delete(write);
    } catch (error) {
      if (!(error instanceof NothingToDo) && !isRefusal(error))
        faults.add(`${name}: ${error.code} ${error.message} ${error.where ?? ''}`);
    }
  };

  let now = START;
  for (let round = 0; round < (untried.size ? MAX_ROUNDS : ROUNDS) && !faults.size; round += 1) {
    const chosen = Array.from({ length: WRITES_AT_ONCE }, () => world.pick(writes));
    const stragglers = round < ROUNDS / 2 ? [] : [...untried].slice(0, WRITES_AT_ONCE);
    await Promise.all([...chosen, ...stragglers].map(attempt));
    await setClock((now += world.pick(JUMP_MINUTES) * 60_000));
  }
  return { faults: [...faults], neverSucceeded: [...untried].map(([name]) => name) };
};

test('a random mix of every write at once breaks no rule and never deadlocks', async () => {
  await setUpCentre();
  await setClock(START);
  const world = await createWorld(SEED);
  const undoings = [];
  try {
    for (const area of areas) undoings.push(await area.setUp?.(world));
    expect(await playRounds(world)).toEqual({ faults: [], neverSucceeded: [] });

    for (const [rule, check] of gathered('invariants')) {
      const atFault = await (typeof check === 'string' ? sql(check) : check(world));
      expect({ rule, atFault: atFault.slice(0, 5) }).toEqual({ rule, atFault: [] });
    }
  } finally {
    for (const undo of undoings) if (typeof undo === 'function') await undo();
  }
}, 400_000);
