import { one, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { openThread } from '../../dev/lib/threads.js';
import { trimmed } from '../../src/utils/text.js';

test('the app and the database agree on which characters leave a text blank', async () => {
  const rows = await sql(
    `select chr(code) as sign, private.optional_text(chr(code), 'name', 1) is null as blank
     from (values (1, 55295), (57344, 65535), (113000, 120000), (917000, 922000)) ranges (low, high),
       generate_series(low, high) code`,
  );
  expect(rows.filter(({ sign, blank }) => blank !== (trimmed(sign) === ''))).toEqual([]);
});

test('a name or a subject of invisible characters is blank', async () => {
  const client = await createPerson();
  const blank = { code: 'text_required' };
  await expect(openThread(client, { subject: '\u202d \u200d\u3164 \u202c' })).rejects.toMatchObject(
    blank,
  );
  await expect(client.rpc('update_profile', { p_full_name: '\u200b' })).rejects.toMatchObject(
    blank,
  );
});

test('a text loses the marks copied around it, and keeps those of its emoji', async () => {
  await openThread(await createPerson(), { subject: '\u202d 👩\u200d💻 Merci ❤\ufe0f\u202c ' });
  expect(await one('select subject from threads')).toEqual({ subject: '👩\u200d💻 Merci ❤\ufe0f' });
});
