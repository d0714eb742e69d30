import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { spareStackPort } from './stack.js';

const MAX_LANES = 3;

const runStep = async (name, port) => {
  const start = Date.now();
  const child = spawn('node', ['dev/test.js', name], {
    env: { ...process.env, SUPABASE_PORT: port },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  if (port) spawnSync('supabase', ['stop', '--port', port]);
  console.log(
    `── ${name}, ${Math.round((Date.now() - start) / 1000)} s ──\n${Buffer.concat(output)}`,
  );
  return status === 0;
};

/** Runs the steps side by side where each can have a stack of its own, and gives those that failed. */
export const runEveryStep = async (names) => {
  const waiting = [...names];
  const failed = [];
  const lane = async () => {
    for (let name = waiting.shift(); name; name = waiting.shift()) {
      if (!(await runStep(name, spareStackPort(names.indexOf(name))))) failed.push(name);
    }
  };
  const lanes = spareStackPort(0) ? Math.min(MAX_LANES, availableParallelism() - 1) : 1;
  await Promise.all(Array.from({ length: Math.max(lanes, 1) }, lane));
  return failed;
};
