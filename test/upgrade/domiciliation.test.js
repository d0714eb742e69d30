import { signIn } from '../../dev/lib/people.js';
import { ids, storedRows } from './support/release.js';

const dossiers = storedRows('public.domiciliation_files');
const read = async (id) =>
  (await signIn('staff@example.test')).rpc('domiciliation_file', { p_file_id: id });

test('a dossier rejected before the upgrade comes back as a resubmission', async () => {
  const stored = dossiers.find(({ id }) => id === ids.rejectedDossier);
  const owner = await signIn(`${stored.user_id === ids.client ? 'client' : 'other'}@example.test`);
  const plan = stored.plan === 'monthly' ? 'yearly' : 'monthly';
  const { price } = await owner.rpc('save_domiciliation_plan', {
    p_file_id: stored.id,
    p_plan: plan,
  });
  await owner.rpcOnce('submit_domiciliation', {
    p_file_id: stored.id,
    p_price_cents: price.ht_cents,
  });

  expect((await read(stored.id)).resubmission).toMatchObject({
    reason: stored.staff_reason,
    changes: [
      { field: 'plan', from: stored.plan, to: plan },
      { field: 'price_cents', from: stored.price_cents, to: price.ht_cents },
    ],
  });
});

test('a running dossier keeps the expiry of its ID, and its post is not announced again', async () => {
  const stored = dossiers.find(({ id }) => id === ids.activeDossier);
  const file = await read(stored.id);
  expect(file.id_expires_on).toBe(
    stored.documents.find(({ type }) => type === 'id_card').expires_on,
  );
  expect(file.mail[0]).toMatchObject({ kind: 'letter', announce_at: null });
});
