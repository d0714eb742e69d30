import { one, sql } from '../../dev/lib/database.js';
import { filesAtOdds } from '../support/storedFiles.js';
import { storedRows } from './support/release.js';

test('every file that a row of 1.0.0 holds is known to be in use', async () => {
  expect(await filesAtOdds()).toEqual([]);
});

test('what 1.0.0 left shared without a use is closed to staff and goes at the next run', async () => {
  const held = JSON.stringify(
    ['documents', 'applications', 'messages', 'domiciliation_files'].map((table) =>
      storedRows(`public.${table}`),
    ),
  );
  const left = storedRows('private.shared_files')
    .map(({ key }) => key)
    .filter((key) => !held.includes(key));
  expect(left).not.toEqual([]);

  expect(
    await sql('select key from unnest($1::text[]) key where not private.is_released(key)', [left]),
  ).toEqual([]);
  expect((await one('select unused_files() as keys')).keys.sort()).toEqual(left.sort());
});
