import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrationsOf } from './support/release.js';

test.each(['1.0.0', '2.0.0'])('a migration released in %s never changes', (release) => {
  const today = migrationsOf(release).map(({ name }) => ({
    name,
    sha256: createHash('sha256')
      .update(readFileSync(`supabase/migrations/${name}`))
      .digest('hex'),
  }));
  expect(today).toEqual(migrationsOf(release));
});

test('a function changed in the schemas fails the check until its migration is written', () => {
  const root = mkdtempSync(join(tmpdir(), 'varangue-'));
  for (const folder of ['schemas', 'migrations'])
    cpSync(`supabase/${folder}`, join(root, folder), { recursive: true });
  const migration = (argument) =>
    spawnSync('node', ['dev/migration.js', argument, '--root', root], { encoding: 'utf8' });
  const topic = join(root, 'schemas/core/refusals.sql');
  writeFileSync(topic, readFileSync(topic, 'utf8').replace('Not found', 'Nowhere to be seen'));

  expect(migration('--check')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('private.refuse_not_found'),
  });
  const [, written] = /Wrote (\S+\.sql)/.exec(migration('reword').stdout);
  expect(readFileSync(written, 'utf8')).toContain('Nowhere to be seen');
  expect(migration('--check').status).toBe(0);
  rmSync(root, { recursive: true });
});
