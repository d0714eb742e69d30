import { readFileSync } from 'node:fs';

import { setUpCentre } from '../../dev/demo/centre.js';
import { createPerson, signedOut } from '../../dev/lib/people.js';

test('a client edits their own name, phone and language, and nobody else’s', async () => {
  const [client, other] = [await createPerson(), await createPerson()];
  const untouched = await other.rpc('my_profile');
  await client.rpc('update_profile', { p_full_name: ' Anaïs Técher ', p_phone: '+262692123456' });
  expect(await client.rpc('set_language', { p_language: 'fr' })).toMatchObject({
    full_name: 'Anaïs Técher',
    phone: '+262692123456',
    language: 'fr',
  });
  expect((await client.rpc('update_profile', { p_full_name: 'A', p_phone: ' ' })).phone).toBeNull();
  expect(await other.rpc('my_profile')).toEqual(untouched);
});

test.each([
  ['update_profile', 'text_required', { p_full_name: ' ' }],
  ['update_profile', 'text_too_long', { p_full_name: 'é'.repeat(121) }],
  ['update_profile', 'invalid_input', { p_full_name: 'A', p_phone: 'call me' }],
  ['set_language', 'invalid_input', { p_language: 'de' }],
  ['set_language', 'invalid_input', { p_language: null }],
  [
    'update_billing',
    'address_required',
    { p_company_name: 'Vacoa', p_billing_address: '', p_siren: null },
  ],
])('%s refuses bad input with %s', async (name, code, args) => {
  await expect((await createPerson()).rpc(name, args)).rejects.toMatchObject({ code });
});

test('a signed-out caller learns the two legal links and nothing more', async () => {
  await setUpCentre();
  expect(await signedOut().invoke('account', { action: 'legal-links' })).toEqual({
    terms_url: 'https://varangue.test/conditions',
    privacy_url: 'https://varangue.test/confidentialite',
  });
});

test('both Auth e-mails carry the code and no link', () => {
  const config = readFileSync('supabase/config.toml', 'utf8');
  const placeholders = [...config.matchAll(/content_path = "(.+)"/g)].map(([, path]) =>
    readFileSync(path, 'utf8').match(/\{\{.+?\}\}/g),
  );
  expect(placeholders).toEqual([['{{ .Token }}'], ['{{ .Token }}']]);
});
