import { sql } from '../../dev/lib/database.js';
import { newClient, signIn } from '../../dev/lib/people.js';
import { codeSentBy } from '../support/authCodes.js';
import { countRows } from '../support/fixtures.js';
import { ids, storedRows } from './support/release.js';

test('each account keeps its profile, and is found by the new search rule', async () => {
  const stored = storedRows('public.profiles').find(({ id }) => id === ids.client);
  const { id, email, full_name: name, phone } = stored;
  expect(await (await signIn(email)).rpc('my_profile')).toMatchObject({ id, has_login: true });

  const staff = await signIn('staff@example.test');
  const search = `${phone} ${name.split(' ').reverse().join(', ')}`;
  expect((await staff.rpc('search_clients', { p_search: search })).items).toMatchObject([{ id }]);
  expect((await staff.rpc('search_clients', { p_search: 'unverified' })).items).toEqual([]);
});

test('a sign-up left unverified loses its password to whoever verifies it', async () => {
  const email = 'unverified@example.test';
  const { auth } = newClient();
  const token = await codeSentBy(email, () => auth.resend({ type: 'signup', email }));
  expect((await auth.verifyOtp({ type: 'signup', email, token })).error).toBeNull();
  await expect(signIn(email)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('what was queued for the centre about a client goes with their account', async () => {
  const { full_name: name } = storedRows('public.profiles').find(({ id }) => id === ids.client);
  const mentions = () => countRows('private.outbox where strpos(data::text, $1) > 0', [name]);
  expect(await mentions()).toBeGreaterThan(0);
  await sql('delete from auth.users where id = $1', [ids.client]);
  expect(await mentions()).toBe(0);
});
