import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey } from '@tanstack/react-query';

import { addedSince } from '../../src/lib/core/changes';
import { loadDrafts, readDraft, readRequests } from '../../src/lib/core/drafts';

const FILE = { id: 'f1.pdf', uri: 'file:///devis.pdf', name: 'Devis.pdf', mime: 'application/pdf' };

const DRAFTS_OF_RELEASE_1 = {
  'reply:t1': { body: 'Merci', files: [FILE] },
  'reply:t2': { body: 'Merci, et à lundi' },
  'thread:': { subject: 'Parking', body: 'Une place ?', type: 'complaint' },
  'application:e1': { brandName: 'Ti Kaz', documentIds: ['d1'] },
  'application:e2': { brandName: 'Vanille Bleue ' },
  'new-invoice:': { client: { id: 'c1' }, lines: [{ label: 'Café', qty: '3', unitCents: '1' }] },
  'room:r1': { active: false, photo: null },
};

const openWith = async (call, userId = 'camille') => {
  const unanswered = call && { fingerprint: hashKey(call), id: 'request', at: 1 };
  const drafts = { ...DRAFTS_OF_RELEASE_1, billing: {}, 'unanswered-request': unanswered };
  await AsyncStorage.setItem(
    'varangue.drafts',
    JSON.stringify({ state: { ownerId: 'camille', drafts }, version: 1 }),
  );
  await loadDrafts(userId);
};

test('drafts stored by 1.0.0 open whole, for their owner only', async () => {
  await openWith();
  for (const [key, changes] of Object.entries(DRAFTS_OF_RELEASE_1))
    expect(readDraft(key).changes).toEqual(changes);
  expect([readDraft('billing'), readRequests()]).toEqual([undefined, {}]);

  await openWith(['open_thread', { p_subject: 'Parking' }], 'someone else');
  expect([readDraft('thread:'), readRequests()]).toEqual([undefined, {}]);
});

test.each([
  ['send_message', { p_thread_id: 't2', p_body: 'Merci' }, 'reply:t2'],
  ['open_thread', { p_subject: 'Parking', p_body: 'Une place ?' }, 'thread:'],
  ['submit_application', { p_spot_id: 's1', p_brand_name: 'Vanille Bleue' }, 'application:e2'],
  ['invoices', { action: 'issue', userId: 'c1', lines: [{ label: 'Café' }] }, 'new-invoice:'],
  ['save_room', { p_room_id: 'r1' }, 'room:r1'],
  ['book_room', { p_room_id: 'r1' }, 'unanswered-request'],
])('the request to %s that 1.0.0 left unanswered goes to its form', async (name, args, key) => {
  await openWith([name, args]);
  expect(readRequests()).toEqual({ [key]: expect.objectContaining({ id: 'request', at: 1 }) });
});

test.each([
  [{ body: 'Merci' }, { body: 'Merci' }, {}],
  [{ body: 'Merci' }, { body: 'Merci à lundi', files: [FILE] }, { body: 'à lundi', files: [FILE] }],
  [{ body: 'Merci', files: [FILE] }, { body: 'Pardon', files: [FILE] }, { body: 'Pardon' }],
])('once %j is sent, what is left of %j is %j', (sent, typed, left) => {
  expect(addedSince(sent, typed)).toEqual(left);
});
